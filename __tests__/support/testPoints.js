import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulators/emulatorSettings.mjs';

/** Points are at least 85 miles apart, and south of the equator, where no US place is near. */
const GRID = { minLat: -50, minLng: -160, stepDegrees: 2, rowCount: 25, columnCount: 160 };

const DOCUMENTS_PATH = `projects/${PROJECT_ID}-counters/databases/(default)/documents`;

/** The counter is in the emulator, so that all workers and all runs against one backend share it. */
async function incrementPointCount() {
  const transform = {
    document: `${DOCUMENTS_PATH}/counters/testPoints`,
    fieldTransforms: [{ fieldPath: 'count', increment: { integerValue: 1 } }],
  };
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${DOCUMENTS_PATH}:commit`,
    {
      method: 'POST',
      body: JSON.stringify({ writes: [{ transform }] }),
      headers: { Authorization: 'Bearer owner' },
    },
  );
  if (!response.ok) throw new Error(`counter increment returned status ${response.status}`);
  const { writeResults } = await response.json();
  return Number(writeResults[0].transformResults[0].integerValue);
}

/** Returns a `{ lat, lng }` that is outside the largest search radius of every other test. */
export async function allocateTestPoint() {
  const { minLat, minLng, stepDegrees, rowCount, columnCount } = GRID;
  const pointIndex = await incrementPointCount();
  return {
    lat: minLat + (Math.floor(pointIndex / columnCount) % rowCount) * stepDegrees,
    lng: minLng + (pointIndex % columnCount) * stepDegrees,
  };
}
