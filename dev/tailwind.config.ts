import config from '../tailwind.config'

/** In a browser, Tailwind's base styles colour an empty input with `gray.400`. */
const gray = { 400: 'var(--foreground-muted)' }

export default {
  ...config,
  content: ['../src/**/*.{ts,tsx}', './{fakes,menu,pumpRoom}/**/*.tsx'],
  theme: { ...config.theme, extend: { ...config.theme?.extend, colors: { gray } } }
}
