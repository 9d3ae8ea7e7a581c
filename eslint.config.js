const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'jest/**']

/** Maps each layer to the other layers that it may import. */
const ALLOWED_IMPORTS = {
  'src/app': ['src/components', 'src/providers', 'src/lib', 'src/state', 'src/services', 'domain'],
  'src/components': ['src/providers', 'src/lib', 'src/state', 'src/services', 'domain'],
  'src/providers': ['src/lib', 'src/state', 'src/services', 'domain'],
  'src/lib': ['src/state', 'src/services', 'domain'],
  'src/state': ['domain'],
  'src/services': ['domain'],
  'src/adapters': ['src/lib', 'src/services', 'domain'],
  'functions/src': ['domain'],
  domain: []
}

const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window'
]

const UNSUPPORTED_SELECTORS = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Promise"][property.name="try"]',
  'MemberExpression[object.name="RegExp"][property.name="escape"]',
  'CallExpression[callee.property.name=/^(toSorted|formatRange|formatToParts|throwIfAborted)$/]',
  // Set methods.
  'CallExpression[callee.property.name=/^(union|intersection|(symmetricD|d)ifference|is(Sub|Super)setOf|isDisjointFrom)$/]',
  // Iterator helpers.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"]',
  // Options that Intl.NumberFormat ignores on iOS.
  'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
  'Literal[regex.flags=/v/]'
]

/** Forbids what works in the browser preview and in Jest, but not in Hermes on every platform. */
function createHermesConfig() {
  const message = 'Hermes does not support this on both iOS and Android.'
  return {
    files: ['index.ts', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-syntax': [
        'error',
        ...UNSUPPORTED_SELECTORS.map((selector) => ({ selector, message }))
      ]
    }
  }
}

function getImportPatterns(layer) {
  const alias = layer.startsWith('src/') ? layer.replace('src/', '@/') : `@${layer.split('/')[0]}`
  return [`${alias}/**`, `../**/${layer.replace('src/', '')}/**`]
}

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = [...Object.keys(ALLOWED_IMPORTS), 'dev'].filter(
    (otherLayer) => otherLayer !== layer && !allowedLayers.includes(otherLayer)
  )
  const patterns = forbiddenLayers.map((forbiddenLayer) => ({
    group: getImportPatterns(forbiddenLayer),
    message: `${layer} must not import ${forbiddenLayer}.`
  }))
  if (layer === 'domain') {
    patterns.push({
      regex: '^@?(react|expo|firebase)',
      message: 'domain has no framework imports.'
    })
  }
  const paths = ['@hugeicons/core-free-icons', 'date-fns', 'date-fns/locale', 'three'].map(
    (name) => ({
      name,
      allowTypeImports: true,
      message: 'Import by path, because Metro bundles everything that this module exports.'
    })
  )
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] }
  }
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler reports these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error'
    }
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  createHermesConfig(),
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig)
])
