package httpapi_test

import (
	"net/http"
	"testing"
)

func TestHealthIsOKWithADatabase(t *testing.T) {
	t.Parallel()

	startServer(t).send(request{method: http.MethodGet, path: "/health"}).requireStatus(http.StatusOK)
}

func TestHealthIs503WithoutADatabase(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.store.Close()

	server.send(request{method: http.MethodGet, path: "/health"}).requireError(http.StatusServiceUnavailable, "unavailable")
}
