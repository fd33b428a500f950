// The browser build resolves obscenity's ES module wrapper, which reads the CommonJS exports from
// a default import. Node provides that import and Metro does not. Phones resolve the CommonJS file.
const obscenity = require('obscenity');

obscenity.default = obscenity;
