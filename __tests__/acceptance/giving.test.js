import { fireEvent, screen } from '@testing-library/react-native';

import { createHandOver } from '../support/appScenarios';
import { listActiveItems, postDraft, renderGiveScreen } from '../support/giveActions';
import { renderApp } from '../support/renderApp';
import { expectText, openTab, pressControl, typeText } from '../support/userActions';

describe('acceptance check 7: pass it on', () => {
  test('the item that a recipient passes on has a journey of 2 steps', async () => {
    const { recipient } = await createHandOver();
    await renderApp({ member: recipient });
    await openTab('My loop');
    await pressControl(/^Received/, 'radio');
    await pressControl(/^Pass it on/);
    await expectText(/^Add a fresh photo/);

    const [item] = await postDraft(recipient);
    await pressControl(/^Big cuddly bear/);

    await expectText('Maya in Sellwood');
    await expectText('Jordan in Woodstock');
    expect(item.journeyStepCount).toBe(2);
  });
});

describe('acceptance check 8: safety gate', () => {
  test('a car seat can be posted only after every safety check is ticked', async () => {
    const { member } = await renderGiveScreen();
    await pressControl('Camera');
    await pressControl('Car seat', 'radio');
    await typeText('Title', 'Booster for 4-8 years');
    const checkboxes = await screen.findAllByRole('checkbox');
    expect(screen.getByRole('button', { name: 'Post for free' })).toBeDisabled();

    checkboxes.slice(0, 2).forEach((checkbox) => fireEvent.press(checkbox));
    await expectText('Tick 2 more safety checks to post');
    expect(screen.getByRole('button', { name: 'Post for free' })).toBeDisabled();

    checkboxes.slice(2).forEach((checkbox) => fireEvent.press(checkbox));
    expect(await postDraft(member)).toMatchObject([{ category: 'car_seat' }]);
  });
});

describe('acceptance check 9: price block', () => {
  test('a description with "$10" shows the warning and is posted only after an edit', async () => {
    const { member } = await renderGiveScreen();
    await pressControl('Camera');
    await typeText('Title', 'Wooden puzzle');
    await typeText('Description', 'Yours for $10');
    await expectText('Everything here is free. Please remove “$10”.');

    await pressControl('Post for free');
    await screen.findByLabelText('Photo 1, cover');
    expect(await listActiveItems(member)).toEqual([]);

    await typeText('Description', 'Yours to keep');
    expect(await postDraft(member)).toMatchObject([{ description: 'Yours to keep' }]);
  });
});

describe('fast listing', () => {
  test('a taken photo becomes a posted toy with an age in 5 taps and no typing', async () => {
    const { member } = await renderGiveScreen();
    await pressControl('Camera');

    await pressControl('Toys', 'radio');
    await pressControl(/stuffed animal$/i);
    await pressControl('Age, Any age');
    await pressControl('1–3 yrs', 'radio');
    const items = await postDraft(member);

    const title = expect.stringMatching(/stuffed animal$/i);
    expect(items).toMatchObject([
      { title, category: 'toys', ageRange: '1–3 yrs', condition: 'good' },
    ]);
  });

  test('"List another" keeps the category, typed size and condition', async () => {
    const { member } = await renderGiveScreen();
    await pressControl('Camera');
    await typeText('Title', 'Winter coat');
    await pressControl('Size, not chosen');
    await typeText('Or type it from the tag', ' 6X ');
    await pressControl('Use this size');
    await pressControl('Fair', 'radio');
    await postDraft(member);

    await pressControl('List another');
    await pressControl('Camera');
    await pressControl(/pajamas$/i);

    const keptFields = { category: 'clothes', ageRange: '6X', condition: 'fair' };
    expect(await postDraft(member)).toMatchObject([keptFields, keptFields]);
  });

  test('"List another" marks the category and age that it kept', async () => {
    const { member } = await renderGiveScreen();
    await pressControl('Camera');
    await typeText('Title', 'Picture books');
    await postDraft(member);

    await pressControl('List another');

    expect(await screen.findAllByText('Same as last')).toHaveLength(2);
  });
});
