version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - misspell
    - modernize
    - nilnil
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
  exclusions:
    generated: lax
    presets: [std-error-handling]
    rules:
      # The handlers are documented in api/openapi.yaml.
      - path: internal/httpapi/
        text: 'exported method Server\.\w+ should have comment'
      # Persian text holds U+200C, the zero-width non-joiner.
      - linters: [staticcheck]
        text: 'ST1018: string literal contains (the )?Unicode format character'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dorobar.app/server]
