module.exports = 'Svg';
