const { projects, testTimeout } = require('./jest.config');

const [logicProject, interfaceProject] = projects;
const EXCLUDED_TEST_PATTERNS = ['/node_modules/'];

// Tests against the real C++, which `npm run test:host` builds first. A .tsx test gets React Native.
module.exports = {
  testTimeout: 5 * testTimeout,
  projects: [
    {
      ...logicProject,
      testRegex: '\\.host\\.test\\.ts$',
      testPathIgnorePatterns: EXCLUDED_TEST_PATTERNS,
    },
    {
      ...interfaceProject,
      testRegex: '\\.host\\.test\\.tsx$',
      testPathIgnorePatterns: EXCLUDED_TEST_PATTERNS,
    },
  ],
};
