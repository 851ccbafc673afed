export { default } from '../../mobile/postcss.config.mjs'
