export { colors, GUTTER, hairline, MAX_WIDTH, RADIUS, TARGET } from './tokens'
export { families, type } from './type'
