const path = require('node:path');

module.exports = {
  dependencies: {
    'beamdeck-native': {
      root: path.join(__dirname, 'modules/beamdeck-native'),
    },
  },
};
