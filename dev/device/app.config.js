const createProductionConfig = require('../../mobile/app.config');

module.exports = (context) => ({ ...createProductionConfig(context), name: 'Pinecap Dev' });
