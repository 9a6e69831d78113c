const { expo } = require('../app.json');

const rebasedConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...rebasedConfig, experiments: { ...expo.experiments, typedRoutes: false } };
