printWidth: 100
singleQuote: true
semi: false
trailingComma: none
