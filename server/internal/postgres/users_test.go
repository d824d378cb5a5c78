package postgres

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"airmark/server/internal/auth"
	"airmark/server/internal/postgres/postgrestest"
)

func TestSessionIsNotCreatedForAReplacedPassword(t *testing.T) {
	t.Parallel()
	store, user := openStoreWithUser(t, postgrestest.CreateSchema(t))
	requireNoError(t, store.ChangePassword(t.Context(), auth.Identity{User: user, SessionID: uuid.NewString()}, "second hash"))

	_, err := store.CreateSession(t.Context(), user, time.Now(), time.Now().Add(time.Hour))

	if !errors.Is(err, auth.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestPasswordIsNotChangedFromAReplacedPassword(t *testing.T) {
	t.Parallel()
	store, user := openStoreWithUser(t, postgrestest.CreateSchema(t))
	identity := auth.Identity{User: user, SessionID: uuid.NewString()}
	requireNoError(t, store.ChangePassword(t.Context(), identity, "second hash"))

	err := store.ChangePassword(t.Context(), identity, "third hash")

	if !errors.Is(err, auth.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}
