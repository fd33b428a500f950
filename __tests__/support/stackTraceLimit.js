// React captures a stack for each element, and Firestore for each request. Jest's limit of 100
// frames makes that four times as slow as Node's default of 10.
Error.stackTraceLimit = 10;
