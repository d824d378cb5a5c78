package postgres

import (
	"encoding/json"
	"slices"

	"airmark/server/internal/api"
	"airmark/server/internal/recordsync"
)

// dataType names the SQL types of a column and of the array elements that carry its values.
type dataType struct {
	storedAs string
	sentAs   string
}

var (
	textType      = dataType{storedAs: "text", sentAs: "text"}
	uuidType      = dataType{storedAs: "uuid", sentAs: "text"}
	timestampType = dataType{storedAs: "timestamptz", sentAs: "text"}
	dateType      = dataType{storedAs: "date", sentAs: "text"}
	integerType   = dataType{storedAs: "integer", sentAs: "integer"}
	doubleType    = dataType{storedAs: "float8", sentAs: "float8"}
	booleanType   = dataType{storedAs: "boolean", sentAs: "boolean"}
	jsonType      = dataType{storedAs: "jsonb", sentAs: "jsonb"}
)

// recordColumn stores the record field whose JSON name is the camel case of name.
type recordColumn struct {
	name     string
	dataType dataType
	// collectValues returns the field of each record, as a slice that pgx encodes as an array.
	collectValues func(records []recordsync.VersionedRecord) any
}

type recordTable struct {
	name    string
	columns []recordColumn
}

func newColumn[R api.Record, V any](name string, dataType dataType, getValue func(R) V) recordColumn {
	collectValues := func(records []recordsync.VersionedRecord) any {
		values := make([]V, len(records))
		for index, record := range records {
			values[index] = getValue(record.Record.(R))
		}
		return values
	}
	return recordColumn{name: name, dataType: dataType, collectValues: collectValues}
}

func newTable(name string, columns ...recordColumn) recordTable {
	return recordTable{name: name, columns: slices.Concat(syncColumns, columns)}
}

// jsonArray keeps pgx from reading a slice of slices as a two-dimensional SQL array.
type jsonArray struct{ elements any }

func (a jsonArray) MarshalJSON() ([]byte, error) {
	return json.Marshal(a.elements)
}

var syncColumns = []recordColumn{
	newColumn("id", uuidType, func(r api.Record) string { return r.GetSyncFields().ID }),
	newColumn("updated_at", timestampType, func(r api.Record) string { return r.GetSyncFields().UpdatedAt }),
	newColumn("deleted_at", timestampType, func(r api.Record) *string { return r.GetSyncFields().DeletedAt }),
	newColumn("change_id", uuidType, func(r api.Record) string { return r.GetSyncFields().ChangeID }),
}

// recordTables is keyed by the type field of a record.
var recordTables = map[string]recordTable{
	"roster": newTable("rosters",
		newColumn("name", textType, func(r api.Roster) string { return r.Name }),
		newColumn("created_at", timestampType, func(r api.Roster) string { return r.CreatedAt }),
	),
	"athlete": newTable("athletes",
		newColumn("roster_id", uuidType, func(a api.Athlete) string { return a.RosterID }),
		newColumn("first_name", textType, func(a api.Athlete) string { return a.FirstName }),
		newColumn("last_name", textType, func(a api.Athlete) string { return a.LastName }),
		newColumn("bib", textType, func(a api.Athlete) *string { return a.Bib }),
		newColumn("birth_date", dateType, func(a api.Athlete) *string { return a.BirthDate }),
		newColumn("sex", textType, func(a api.Athlete) *api.Sex { return a.Sex }),
		newColumn("mass_kg", doubleType, func(a api.Athlete) *float64 { return a.MassKg }),
		newColumn("notes", textType, func(a api.Athlete) *string { return a.Notes }),
	),
	"protocol": newTable("protocols",
		newColumn("is_default", booleanType, func(p api.Protocol) bool { return p.IsDefault }),
		newColumn("name", textType, func(p api.Protocol) string { return p.Name }),
		newColumn("jump_type", textType, func(p api.Protocol) api.JumpType { return p.JumpType }),
		newColumn("box_height_cm", doubleType, func(p api.Protocol) *float64 { return p.BoxHeightCm }),
		newColumn("hurdle_height_cm", doubleType, func(p api.Protocol) *float64 { return p.HurdleHeightCm }),
		newColumn("mode", textType, func(p api.Protocol) api.ProtocolMode { return p.Mode }),
		newColumn("jump_count", integerType, func(p api.Protocol) *int32 { return p.JumpCount }),
		newColumn("duration_sec", integerType, func(p api.Protocol) *int32 { return p.DurationSec }),
		newColumn("rest_sec", integerType, func(p api.Protocol) int32 { return p.RestSec }),
		newColumn("metrics", jsonType, func(p api.Protocol) jsonArray { return jsonArray{p.Metrics} }),
		newColumn("exclude_first", booleanType, func(p api.Protocol) bool { return p.ExcludeFirst }),
		newColumn("best_n", integerType, func(p api.Protocol) *int32 { return p.BestN }),
		newColumn("show_drop_off", booleanType, func(p api.Protocol) bool { return p.ShowDropOff }),
	),
	"target": newTable("targets",
		newColumn("session_id", uuidType, func(t api.Target) string { return t.SessionID }),
		newColumn("athlete_id", uuidType, func(t api.Target) *string { return t.AthleteID }),
		newColumn("metric", textType, func(t api.Target) api.Metric { return t.Metric }),
		newColumn("comparator", textType, func(t api.Target) api.Comparator { return t.Comparator }),
		newColumn("value", doubleType, func(t api.Target) float64 { return t.Value }),
	),
	"session": newTable("sessions",
		newColumn("roster_id", uuidType, func(s api.Session) string { return s.RosterID }),
		newColumn("athlete_ids", jsonType, func(s api.Session) jsonArray { return jsonArray{s.AthleteIDs} }),
		newColumn("started_at", timestampType, func(s api.Session) string { return s.StartedAt }),
		newColumn("ended_at", timestampType, func(s api.Session) *string { return s.EndedAt }),
		newColumn("state", textType, func(s api.Session) api.SessionState { return s.State }),
		newColumn("mat_id", textType, func(s api.Session) *string { return s.MatID }),
	),
	"set": newTable("sets",
		newColumn("session_id", uuidType, func(s api.Set) string { return s.SessionID }),
		newColumn("athlete_id", uuidType, func(s api.Set) string { return s.AthleteID }),
		newColumn("protocol_id", uuidType, func(s api.Set) string { return s.ProtocolID }),
		newColumn("protocol_snapshot", jsonType, func(s api.Set) api.ProtocolSnapshot { return s.ProtocolSnapshot }),
		newColumn("started_at", timestampType, func(s api.Set) string { return s.StartedAt }),
		newColumn("state", textType, func(s api.Set) api.SetState { return s.State }),
	),
	"jump": newTable("jumps",
		newColumn("set_id", uuidType, func(j api.Jump) string { return j.SetID }),
		newColumn("index", integerType, func(j api.Jump) int32 { return j.Index }),
		newColumn("ground_ms", integerType, func(j api.Jump) *int32 { return j.GroundMs }),
		newColumn("air_ms", integerType, func(j api.Jump) int32 { return j.AirMs }),
		newColumn("height_cm", doubleType, func(j api.Jump) float64 { return j.HeightCm }),
		newColumn("rsi", doubleType, func(j api.Jump) *float64 { return j.RSI }),
		newColumn("takeoff_at", timestampType, func(j api.Jump) string { return j.TakeoffAt }),
	),
	"settings": newTable("settings",
		newColumn("units", textType, func(s api.Settings) api.LengthUnit { return s.Units }),
		newColumn("sound_on", booleanType, func(s api.Settings) bool { return s.SoundOn }),
	),
}
