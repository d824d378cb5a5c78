package postgres

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"airmark/server/internal/recordsync"
)

// The statements in this file interpolate only the constants in recordTables. Every value from a
// request is a parameter.

// upsertSQLFormat takes one array per column, which is faster than one statement per row. Its
// WHERE clause is the merge rule.
const upsertSQLFormat = `
	INSERT INTO %[1]s AS stored (owner_id, version, %[2]s)
	SELECT $1, version, %[3]s
	FROM unnest($2::bigint[], %[4]s) AS pushed (version, %[2]s)
	ON CONFLICT (owner_id, id) DO UPDATE SET version = excluded.version, %[5]s
	WHERE (excluded.updated_at, excluded.change_id) > (stored.updated_at, stored.change_id)
	RETURNING version`

// selectSQLFormat has its own LIMIT, so that a page reads a bounded part of each table's index.
const selectSQLFormat = `(
	SELECT version, json_build_object('type', '%s', %s) AS change
	FROM %s
	WHERE owner_id = $1 AND version > $2 AND version <= $3
	ORDER BY version LIMIT $4
)`

var listChangesSQL = buildListChangesSQL()

func (t recordTable) buildUpsertSQL() string {
	var names, casts, parameters, assignments []string
	for index, column := range t.columns {
		names = append(names, column.name)
		casts = append(casts, column.name+"::"+column.dataType.storedAs)
		parameters = append(parameters, fmt.Sprintf("$%d::%s[]", index+3, column.dataType.sentAs))
		assignments = append(assignments, column.name+" = excluded."+column.name)
	}
	return fmt.Sprintf(upsertSQLFormat,
		t.name, joinList(names), joinList(casts), joinList(parameters), joinList(assignments))
}

func (t recordTable) buildUpsertArguments(ownerID string, records []recordsync.VersionedRecord) []any {
	versions := make([]int64, len(records))
	for index, record := range records {
		versions[index] = record.Version
	}
	arguments := []any{ownerID, versions}
	for _, column := range t.columns {
		arguments = append(arguments, column.collectValues(records))
	}
	return arguments
}

func (t recordTable) buildSelectSQL(recordType string) string {
	var fields []string
	for _, column := range t.columns {
		value := column.name
		if column.dataType == timestampType {
			value = fmt.Sprintf(`to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`, column.name)
		}
		fields = append(fields, fmt.Sprintf("'%s', %s", toCamelCase(column.name), value))
	}
	return fmt.Sprintf(selectSQLFormat, recordType, joinList(fields), t.name)
}

func buildListChangesSQL() string {
	var selects []string
	for _, recordType := range slices.Sorted(maps.Keys(recordTables)) {
		selects = append(selects, recordTables[recordType].buildSelectSQL(recordType))
	}
	return strings.Join(selects, " UNION ALL ") + " ORDER BY version LIMIT $4"
}

func toCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}

func joinList(items []string) string {
	return strings.Join(items, ", ")
}
