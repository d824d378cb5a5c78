package recordsync

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
	"time"
)

func lockKey(t *testing.T, mutex *keyedMutex, key string) (unlock func()) {
	t.Helper()
	unlock, err := mutex.lock(t.Context(), key)
	if err != nil {
		t.Fatalf("lock %q: %v", key, err)
	}
	return unlock
}

func TestLockWaitsForTheHolderOfItsKey(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		var mutex keyedMutex
		startTime := time.Now()
		time.AfterFunc(time.Second, lockKey(t, &mutex, "first"))

		lockKey(t, &mutex, "first")

		if elapsed := time.Since(startTime); elapsed != time.Second {
			t.Errorf("elapsed = %s, expected 1s", elapsed)
		}
	})
}

func TestLockDoesNotWaitForTheHolderOfAnotherKey(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		var mutex keyedMutex
		startTime := time.Now()
		time.AfterFunc(time.Second, lockKey(t, &mutex, "first"))

		lockKey(t, &mutex, "second")

		if elapsed := time.Since(startTime); elapsed != 0 {
			t.Errorf("elapsed = %s, expected 0s", elapsed)
		}
	})
}

func TestLockStopsWaitingAtTheDeadline(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		var mutex keyedMutex
		lockKey(t, &mutex, "first")
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, err := mutex.lock(ctx, "first")

		if !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("error = %v, expected DeadlineExceeded", err)
		}
	})
}

func TestKeyWithoutHolderOrWaiterIsRemoved(t *testing.T) {
	t.Parallel()
	var mutex keyedMutex
	unlock := lockKey(t, &mutex, "first")
	canceledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	_, _ = mutex.lock(canceledCtx, "first")

	unlock()

	if len(mutex.entries) != 0 {
		t.Errorf("entries = %v, expected none", mutex.entries)
	}
}
