import { useBrowseRadius } from '../../hooks/useBrowseSearch';
import { useDebouncedInput } from '../../hooks/useDebouncedInput';
import { RadiusSlider } from '../forms/RadiusSlider';

export function BrowseRadiusSlider() {
  const { radiusMi, setRadius } = useBrowseRadius();
  const input = useDebouncedInput(radiusMi, setRadius);
  return <RadiusSlider radiusMi={input.value} onChange={input.setValue} />;
}
