const fs = require('node:fs');
const path = require('node:path');

const OUTBOX_DIRECTORY = path.join(__dirname, '../.outbox');

function getOutboxPath(channel) {
  fs.mkdirSync(OUTBOX_DIRECTORY, { recursive: true });
  return path.join(OUTBOX_DIRECTORY, `${channel}.jsonl`);
}

/** Appends `record` to `channel` ("emails" or "pushes"), where other processes can read it. */
function appendToOutbox(channel, record) {
  fs.appendFileSync(getOutboxPath(channel), `${JSON.stringify(record)}\n`);
}

/** Returns the records of `channel`, oldest first. */
function readOutbox(channel) {
  const text = fs.readFileSync(getOutboxPath(channel), { encoding: 'utf8', flag: 'a+' });
  // Text after the last newline is a record that another process is still writing.
  const completeLines = text.split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line));
}

function clearOutbox() {
  fs.rmSync(OUTBOX_DIRECTORY, { recursive: true, force: true });
}

module.exports = { OUTBOX_DIRECTORY, appendToOutbox, readOutbox, clearOutbox };
