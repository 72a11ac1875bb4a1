// Metro resolves an asset to a numeric module id.
module.exports = 1;
