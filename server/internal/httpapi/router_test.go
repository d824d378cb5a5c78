package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
)

type operation struct {
	method, path string
	needsToken   bool
	hasBody      bool
}

func listContractOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := loadContract()
	requireNoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{
				method: method, path: path, needsToken: definition.Security == nil, hasBody: definition.RequestBody != nil,
			})
		}
	}
	return operations
}

func TestRoutesEqualTheContractsOperations(t *testing.T) {
	t.Parallel()
	var expected, actual []string
	for _, operation := range listContractOperations(t) {
		expected = append(expected, operation.method+" "+operation.path)
	}

	requireNoError(t, chi.Walk(startServer(t).router, func(method, path string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		actual = append(actual, method+" "+path)
		return nil
	}))

	assertEqual(t, slices.Sorted(slices.Values(actual)), slices.Sorted(slices.Values(expected)))
}

func TestSecuredOperationsRefuseAMissingOrMalformedToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	secured := slices.DeleteFunc(listContractOperations(t), func(o operation) bool { return !o.needsToken })
	assertEqual(t, len(secured), 3)

	for _, operation := range secured {
		for _, token := range []string{"", "not.a.token"} {
			result := server.send(request{method: operation.method, path: operation.path, token: token, body: object{}})
			result.requireError(http.StatusUnauthorized, "unauthorized")
		}
	}
}

func TestEveryOperationRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	for _, operation := range listContractOperations(t) {
		if !operation.hasBody {
			continue
		}
		for _, body := range []rawBody{"", "{", "[]", "null", "{}", "{} {}", "\xff\xfe", `{"changes":[{`, `{"changes":{}}`} {
			coach.send(operation.method, operation.path, body).requireError(http.StatusBadRequest, "invalid_request")
		}
	}
}

func TestSyncRefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	cursorsByMessage := map[string]any{
		"cursor must be an object":                     "7",
		"cursor.syncVersion must be at least 0":        object{"syncVersion": -1, "checkpointId": nil},
		"cursor.syncVersion must be a 64-bit integer":  object{"syncVersion": 1e30, "checkpointId": nil},
		"cursor.checkpointId must be a lowercase UUID": object{"syncVersion": 1, "checkpointId": "latest"},
	}

	for expectedMessage, cursor := range cursorsByMessage {
		result := coach.send(http.MethodPost, "/sync", object{"cursor": cursor, "changes": []any{}})
		assertEqual(t, result.requireError(http.StatusBadRequest, "invalid_request").Message, expectedMessage)
	}
}

func TestSyncRefusesMoreThan1000Records(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	body := coach.postSync(nil, buildJumps(1001)...).requireError(http.StatusRequestEntityTooLarge, "payload_too_large")

	assertEqual(t, body.Message, "changes must have at most 1000 records")
}

func TestSyncBodyIsLimitedTo4MiB(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	const emptyPush = `{"cursor":null,"changes":[]}`
	largestBody := rawBody(emptyPush + strings.Repeat(" ", 4<<20-len(emptyPush)))

	coach.send(http.MethodPost, "/sync", largestBody).requireStatus(http.StatusOK)
	coach.send(http.MethodPost, "/sync", largestBody+" ").requireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestAuthBodyIsLimitedTo8KiB(t *testing.T) {
	t.Parallel()

	result := startServer(t).postLogin(coachEmail, strings.Repeat("a", 8<<10))

	body := result.requireError(http.StatusRequestEntityTooLarge, "payload_too_large")
	assertEqual(t, body.Message, "body must have at most 8192 bytes")
}

func TestUnknownRouteGetsTheErrorBody(t *testing.T) {
	t.Parallel()

	startServer(t).post("/jumps", object{}).requireError(http.StatusNotFound, "not_found")
}

func TestUnsupportedMethodGetsTheErrorBody(t *testing.T) {
	t.Parallel()

	result := startServer(t).send(request{method: http.MethodGet, path: "/sync"})

	result.requireError(http.StatusMethodNotAllowed, "method_not_allowed")
}
