// Jest applies no style sheets.
module.exports = {};
