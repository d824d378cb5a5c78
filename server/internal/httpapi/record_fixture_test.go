package httpapi_test

import (
	"maps"

	"github.com/google/uuid"
)

// The builders write numbers as float64, so that a record equals its decoded JSON.

const (
	baseTime  = "2026-03-02T15:00:00.120Z"
	laterTime = "2026-03-02T15:00:00.121Z"
	lowUUID   = "0fffffff-ffff-4fff-8fff-ffffffffffff"
	highUUID  = "f0000000-0000-4000-8000-000000000000"
)

func mergeFields(base, overrides object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

// editRecord returns a later version of record.
func editRecord(record, overrides object) object {
	return mergeFields(mergeFields(record, object{"updatedAt": laterTime, "changeId": uuid.NewString()}), overrides)
}

func buildRecord(recordType string, fields object) object {
	return mergeFields(fields, object{
		"type": recordType, "id": uuid.NewString(), "updatedAt": baseTime, "deletedAt": nil, "changeId": uuid.NewString(),
	})
}

func buildRoster() object {
	return buildRecord("roster", object{"name": "Varsity Volleyball", "createdAt": "2026-01-05T08:30:00.000Z"})
}

func buildAthlete() object {
	return buildRecord("athlete", object{
		"rosterId": uuid.NewString(), "firstName": "Maya", "lastName": "Okafor", "bib": "07",
		"birthDate": "2005-02-28", "sex": "F", "massKg": 63.5, "notes": "Left ankle",
	})
}

func buildProtocolFields() object {
	return object{
		"isDefault": false, "name": "Depth jump 12 in", "jumpType": "depth", "boxHeightCm": 30.48, "hurdleHeightCm": nil,
		"mode": "count", "jumpCount": 5.0, "durationSec": nil, "restSec": 15.0, "metrics": []any{"rsi", "height"},
		"excludeFirst": true, "bestN": 3.0, "showDropOff": false,
	}
}

func buildProtocol() object {
	return buildRecord("protocol", buildProtocolFields())
}

func buildTarget() object {
	return buildRecord("target", object{
		"sessionId": uuid.NewString(), "athleteId": uuid.NewString(), "metric": "height", "comparator": "gte", "value": 30.5,
	})
}

func buildSession() object {
	return buildRecord("session", object{
		"rosterId": uuid.NewString(), "athleteIds": []any{highUUID, lowUUID}, "startedAt": "2026-03-02T14:00:00.000Z",
		"endedAt": "2026-03-02T14:45:00.500Z", "state": "ended", "matId": "C4:7F:51:0A:3B:9E",
	})
}

func buildSnapshot() object {
	return mergeFields(buildProtocolFields(), object{"id": lowUUID})
}

func buildSet() object {
	return buildRecord("set", object{
		"sessionId": uuid.NewString(), "athleteId": uuid.NewString(), "protocolId": lowUUID,
		"protocolSnapshot": buildSnapshot(), "startedAt": "2026-03-02T14:10:00.000Z", "state": "complete",
	})
}

func buildJump() object {
	return buildRecord("jump", object{
		"setId": uuid.NewString(), "index": 2.0, "groundMs": 210.0, "airMs": 503.0, "heightCm": 31.025228625000004,
		"rsi": 1.4773918392857144, "takeoffAt": "2026-03-02T14:10:03.007Z",
	})
}

func buildSettings() object {
	return buildRecord("settings", object{"units": "in", "soundOn": true})
}

func buildRecordOfEachType() []object {
	return []object{
		buildJump(), buildSet(), buildTarget(), buildSession(), buildSettings(), buildProtocol(), buildAthlete(), buildRoster(),
	}
}

func buildJumps(count int) []object {
	jumps := make([]object, count)
	for index := range jumps {
		jumps[index] = buildJump()
	}
	return jumps
}

func listIDs(records []object) []string {
	ids := make([]string, len(records))
	for index, record := range records {
		ids[index] = record["id"].(string)
	}
	return ids
}
