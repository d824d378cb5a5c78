package httpapi_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/go-cmp/cmp"
	"golang.org/x/crypto/bcrypt"

	"airmark/server/internal/auth"
	"airmark/server/internal/config"
	"airmark/server/internal/httpapi"
	"airmark/server/internal/postgres"
	"airmark/server/internal/postgres/postgrestest"
	"airmark/server/internal/recordsync"
)

const (
	testSecret     = "0123456789abcdef0123456789abcdef"
	maxConnections = 3
)

// testServer is the whole API on its own schema, with a fake clock and mailer.
type testServer struct {
	t           *testing.T
	http        *httptest.Server
	router      chi.Router
	databaseURL string
	store       *postgres.Store
	auth        *auth.Service
	clock       *fakeClock
	mailer      *fakeMailer
	logs        *logBuffer
}

func startServer(t *testing.T, overrides ...func(*httpapi.Options)) *testServer {
	t.Helper()
	return startServerOnDatabase(t, postgrestest.CreateSchema(t), overrides...)
}

func startServerWithCoach(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	server.signUp(coachEmail)
	return server
}

func startServerOnDatabase(t *testing.T, databaseURL string, overrides ...func(*httpapi.Options)) *testServer {
	t.Helper()
	s := &testServer{t: t, databaseURL: databaseURL, clock: &fakeClock{}, mailer: &fakeMailer{}, logs: &logBuffer{}}
	logger := slog.New(slog.NewJSONHandler(s.logs, &slog.HandlerOptions{Level: slog.LevelDebug}))

	var err error
	s.store, err = postgres.Open(t.Context(), databaseURL, maxConnections)
	requireNoError(t, err)
	t.Cleanup(s.store.Close)

	s.auth, err = auth.NewService(auth.Options{
		Store:      s.store,
		Mailer:     s.mailer,
		Logger:     logger,
		Now:        s.clock.getTime,
		Secret:     []byte(testSecret),
		BcryptCost: bcrypt.MinCost,
	})
	requireNoError(t, err)
	t.Cleanup(s.auth.WaitForBackgroundTasks)

	options := httpapi.Options{
		Auth:           s.auth,
		Sync:           recordsync.NewService(s.store),
		PingDatabase:   s.store.Ping,
		Logger:         logger,
		RateLimit:      config.RateLimit{Window: time.Hour, PerEmailAndAddress: 100, PerEmail: 100, PerAddress: 100},
		RequestTimeout: time.Minute,
	}
	for _, override := range overrides {
		override(&options)
	}
	s.router = httpapi.NewRouter(options)
	s.http = httptest.NewServer(s.router)
	s.http.Client().Timeout = 30 * time.Second
	t.Cleanup(s.http.Close)
	return s
}

type fakeClock struct {
	elapsed atomic.Int64
}

func (c *fakeClock) getTime() time.Time {
	return time.Date(2026, time.March, 2, 15, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

func (c *fakeClock) advanceBy(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

type sentMail struct {
	recipient string
	code      string
}

type fakeMailer struct {
	mutex sync.Mutex
	sent  []sentMail
	err   error
}

func (m *fakeMailer) SendResetCode(_ context.Context, recipient, code string, _ time.Duration) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sent = append(m.sent, sentMail{recipient: recipient, code: code})
	return m.err
}

func (s *testServer) listSentMail() []sentMail {
	s.auth.WaitForBackgroundTasks()
	s.mailer.mutex.Lock()
	defer s.mailer.mutex.Unlock()
	return slices.Clone(s.mailer.sent)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

func assertEqual[T any](t *testing.T, actual, expected T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}
