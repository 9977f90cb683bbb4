package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  # Generates allOf as struct embedding, so each base type is mapped once.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Keeps the WebSocket frame schemas, which no operation references.
  skip-prune: true
  # The WebSocket upgrade needs the raw connection, so the router registers it.
  exclude-operation-ids: [connectSocket]
