package: api
generate:
  models: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
  # v1 embeds each allOf member, so that the record types share SyncFields and ProtocolFields.
  schema-merging-behavior: v1
