import config from '../tailwind.config'

export default { ...config, content: ['../src/**/*.{ts,tsx}', './{fakes,menu,pumpRoom}/**/*.tsx'] }
