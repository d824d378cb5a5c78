// Package api holds the request, response and record types generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml -o api.gen.go ../../openapi.yaml

// Record is a decoded Change: one of the types that embed SyncFields.
type Record interface {
	GetSyncFields() SyncFields
}

// GetSyncFields implements Record for every type that embeds SyncFields.
func (f SyncFields) GetSyncFields() SyncFields {
	return f
}
