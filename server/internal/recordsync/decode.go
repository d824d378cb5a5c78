package recordsync

import (
	"errors"

	"airmark/server/internal/api"
	"airmark/server/internal/validation"
)

// decodedChange is one element of a push. It is valid if err is nil. The strings are as sent.
type decodedChange struct {
	recordType string
	id         string
	changeID   string
	record     api.Record
	err        error
}

// decodeChanges decodes each element alone, so that an invalid one blocks no other.
func decodeChanges(changes []api.Change) []decodedChange {
	type recordKey struct{ recordType, id string }
	seen := make(map[recordKey]bool, len(changes))

	decoded := make([]decodedChange, len(changes))
	for index, data := range changes {
		change := decodeChange(data)
		if change.err == nil {
			// PostgreSQL refuses an upsert that affects one row twice.
			key := recordKey{change.recordType, change.record.GetSyncFields().ID}
			if seen[key] {
				change.err = &validation.Error{Field: "id", Reason: "must not repeat within a request"}
			}
			seen[key] = true
		}
		decoded[index] = change
	}
	return decoded
}

func decodeChange(data api.Change) decodedChange {
	object, err := validation.ParseObject(data)
	if err != nil {
		return decodedChange{err: err}
	}
	change := decodedChange{
		recordType: object.GetString("type"),
		id:         object.GetString("id"),
		changeID:   object.GetString("changeId"),
	}
	if change.record, change.err = newRecord(change.recordType); change.err != nil {
		return change
	}
	if change.err = object.RequireFieldsOf(change.record); change.err != nil {
		return change
	}
	change.err = validation.Decode(data, change.record)
	return change
}

func newRecord(recordType string) (api.Record, error) {
	switch recordType {
	case "roster":
		return &api.Roster{}, nil
	case "athlete":
		return &api.Athlete{}, nil
	case "protocol":
		return &api.Protocol{}, nil
	case "target":
		return &api.Target{}, nil
	case "session":
		return &api.Session{}, nil
	case "set":
		return &api.Set{}, nil
	case "jump":
		return &api.Jump{}, nil
	case "settings":
		return &api.Settings{}, nil
	default:
		return nil, &validation.Error{Field: "type", Reason: "must be a record type"}
	}
}

func toFieldError(err error) *api.FieldError {
	if invalid, ok := errors.AsType[*validation.Error](err); ok {
		return &api.FieldError{Field: invalid.Field, Reason: invalid.Reason}
	}
	return &api.FieldError{Reason: err.Error()}
}
