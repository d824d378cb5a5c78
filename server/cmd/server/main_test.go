package main

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"airmark/server/internal/postgres/postgrestest"
)

type logEntry struct {
	Message string `json:"msg"`
	Address string `json:"address"`
}

// logChannel receives one entry per Write, which is how slog writes.
type logChannel chan logEntry

func (c logChannel) Write(line []byte) (int, error) {
	var entry logEntry
	err := json.Unmarshal(line, &entry)
	c <- entry
	return len(line), err
}

func (c logChannel) waitForEntry(t *testing.T, message string) logEntry {
	t.Helper()
	for entry := range c {
		if entry.Message == message {
			return entry
		}
	}
	t.Fatalf("run returned without logging %q", message)
	return logEntry{}
}

// startRun calls run on a free port. The test fails if run returns an error.
func startRun(t *testing.T) (logs logChannel, shutDown context.CancelFunc) {
	t.Helper()
	environment := []string{
		"LISTEN_HOST=127.0.0.1",
		"PORT=0",
		"BCRYPT_COST=4",
		"DATABASE_URL=" + postgrestest.CreateSchema(t),
		"JWT_SECRET=" + strings.Repeat("s", 32),
	}
	ctx, cancel := context.WithCancel(t.Context())
	logs = make(logChannel, 100)
	result := make(chan error, 1)
	go func() {
		result <- run(ctx, environment, logs)
		close(logs)
	}()
	t.Cleanup(func() {
		if err := <-result; err != nil {
			t.Errorf("run: %v", err)
		}
	})
	return logs, cancel
}

func requireNextStatus(t *testing.T, reader *bufio.Reader, expected int) {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	if err != nil {
		t.Fatalf("read response: %v", err)
	}
	defer response.Body.Close()
	if response.StatusCode != expected {
		t.Fatalf("status = %d, expected %d", response.StatusCode, expected)
	}
}

func TestRunRefusesAnEmptyEnvironment(t *testing.T) {
	t.Parallel()

	err := run(t.Context(), nil, io.Discard)

	if err == nil || !strings.Contains(err.Error(), "DATABASE_URL") || !strings.Contains(err.Error(), "JWT_SECRET") {
		t.Errorf("error = %v, expected one that names DATABASE_URL and JWT_SECRET", err)
	}
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	logs, shutDown := startRun(t)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", logs.waitForEntry(t, "listening").Address)
	if err != nil {
		t.Fatalf("dial: %v", err)
	}
	defer conn.Close()
	reader := bufio.NewReader(conn)
	const body = `{"email":"coach@example.com","password":"correct horse"}`
	fmt.Fprintf(conn, "POST /auth/signup HTTP/1.1\r\nHost: test\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n", len(body))
	// The server sends 100 Continue when the handler starts to read the body.
	requireNextStatus(t, reader, http.StatusContinue)

	shutDown()
	logs.waitForEntry(t, "shutting down")
	fmt.Fprint(conn, body)

	requireNextStatus(t, reader, http.StatusCreated)
}
