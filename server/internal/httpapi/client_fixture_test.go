package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"airmark/server/internal/api"
)

const (
	coachEmail    = "coach@example.com"
	otherEmail    = "other@example.com"
	coachPassword = "correct horse"
	newPassword   = "battery staple"
)

// object is a JSON object.
type object = map[string]any

// rawBody is sent without JSON encoding.
type rawBody string

type request struct {
	method  string
	path    string
	token   string
	body    any
	headers map[string]string
}

type response struct {
	t             *testing.T
	status        int
	header        http.Header
	body          []byte
	wasCompressed bool
}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

// send fails the test if the response does not conform to openapi.yaml.
func (s *testServer) send(r request) response {
	s.t.Helper()
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), r.method, s.http.URL+r.path, encodeBody(s.t, r.body))
	requireNoError(s.t, err)
	if r.token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+r.token)
	}
	for name, value := range r.headers {
		httpRequest.Header.Set(name, value)
	}

	httpResponse, err := s.http.Client().Do(httpRequest)
	requireNoError(s.t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	requireNoError(s.t, err)

	result := response{
		t:             s.t,
		status:        httpResponse.StatusCode,
		header:        httpResponse.Header,
		body:          body,
		wasCompressed: httpResponse.Uncompressed,
	}
	result.assertConformsToContract(httpRequest)
	return result
}

func (s *testServer) post(path string, body any) response {
	s.t.Helper()
	return s.send(request{method: http.MethodPost, path: path, body: body})
}

func encodeBody(t *testing.T, body any) io.Reader {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return http.NoBody
	case rawBody:
		return bytes.NewReader([]byte(body))
	default:
		data, err := json.Marshal(body)
		requireNoError(t, err)
		return bytes.NewReader(data)
	}
}

func (r response) assertConformsToContract(httpRequest *http.Request) {
	r.t.Helper()
	contract, err := loadContract()
	requireNoError(r.t, err)
	pathItem := contract.Paths.Value(httpRequest.URL.Path)
	if pathItem == nil || pathItem.GetOperation(httpRequest.Method) == nil {
		return
	}
	route := &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(httpRequest.Method)}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Body:                   io.NopCloser(bytes.NewReader(r.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
	if err != nil {
		r.t.Errorf("%s %s: response %d violates openapi.yaml: %v", httpRequest.Method, httpRequest.URL.Path, r.status, err)
	}
}

func (r response) requireStatus(expected int) {
	r.t.Helper()
	if r.status != expected {
		r.t.Fatalf("status = %d, expected %d; body: %.500s", r.status, expected, r.body)
	}
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorResponse {
	r.t.Helper()
	body := decodeResponse[api.ErrorResponse](r, expectedStatus)
	assertEqual(r.t, body.Code, expectedCode)
	return body
}

func decodeResponse[T any](r response, expectedStatus int) T {
	r.t.Helper()
	r.requireStatus(expectedStatus)
	var body T
	requireNoError(r.t, json.Unmarshal(r.body, &body))
	return body
}

// client is one signed-in phone.
type client struct {
	api.AuthResponse
	server *testServer
}

func (s *testServer) signUp(email string) client {
	s.t.Helper()
	result := s.post("/auth/signup", object{"email": email, "password": coachPassword})
	return client{server: s, AuthResponse: decodeResponse[api.AuthResponse](result, http.StatusCreated)}
}

func (s *testServer) postLogin(email, password string) response {
	s.t.Helper()
	return s.post("/auth/login", object{"email": email, "password": password})
}

// logInAsCoach starts a further auth session for coachEmail.
func (s *testServer) logInAsCoach() client {
	s.t.Helper()
	result := s.postLogin(coachEmail, coachPassword)
	return client{server: s, AuthResponse: decodeResponse[api.AuthResponse](result, http.StatusOK)}
}

func (s *testServer) postRefresh(refreshToken string) response {
	s.t.Helper()
	return s.post("/auth/refresh", object{"refreshToken": refreshToken})
}

func (s *testServer) postEmptySync(token string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodPost, path: "/sync", token: token, body: object{"cursor": nil, "changes": []any{}}})
}

func (c client) send(method, path string, body any) response {
	c.server.t.Helper()
	return c.server.send(request{method: method, path: path, token: c.Token, body: body})
}

type syncResponse struct {
	PushResults []api.PushResult `json:"pushResults"`
	Changes     []object         `json:"changes"`
	Cursor      *api.Cursor      `json:"cursor"`
	HasMore     bool             `json:"hasMore"`
}

func (c client) postSync(cursor *api.Cursor, changes ...object) response {
	c.server.t.Helper()
	return c.send(http.MethodPost, "/sync", object{"cursor": cursor, "changes": append([]object{}, changes...)})
}

func (c client) syncFrom(cursor *api.Cursor, changes ...object) syncResponse {
	c.server.t.Helper()
	return decodeResponse[syncResponse](c.postSync(cursor, changes...), http.StatusOK)
}

func (c client) pushChanges(changes ...object) syncResponse {
	c.server.t.Helper()
	return c.syncFrom(nil, changes...)
}

// pullChanges returns the first page.
func (c client) pullChanges() []object {
	c.server.t.Helper()
	return c.syncFrom(nil).Changes
}

func (r syncResponse) listStatuses() []api.PushStatus {
	var statuses []api.PushStatus
	for _, result := range r.PushResults {
		statuses = append(statuses, result.Status)
	}
	return statuses
}
