package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket.IO payloads are referenced by no path.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
