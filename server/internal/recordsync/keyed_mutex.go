package recordsync

import (
	"context"
	"sync"
)

// keyedMutex is one cancellable mutex per key. Its zero value is ready to use.
type keyedMutex struct {
	mutex   sync.Mutex
	entries map[string]*keyedMutexEntry
}

type keyedMutexEntry struct {
	semaphore chan struct{}
	// referenceCount counts the holder and the waiters. The entry is removed at zero.
	referenceCount int
}

// lock blocks until key is free or ctx ends.
func (m *keyedMutex) lock(ctx context.Context, key string) (unlock func(), err error) {
	entry := m.retainEntry(key)
	select {
	case entry.semaphore <- struct{}{}:
		return func() {
			<-entry.semaphore
			m.releaseEntry(key)
		}, nil
	case <-ctx.Done():
		m.releaseEntry(key)
		return nil, ctx.Err()
	}
}

func (m *keyedMutex) retainEntry(key string) *keyedMutexEntry {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	if m.entries == nil {
		m.entries = map[string]*keyedMutexEntry{}
	}
	entry, ok := m.entries[key]
	if !ok {
		entry = &keyedMutexEntry{semaphore: make(chan struct{}, 1)}
		m.entries[key] = entry
	}
	entry.referenceCount++
	return entry
}

func (m *keyedMutex) releaseEntry(key string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	entry := m.entries[key]
	entry.referenceCount--
	if entry.referenceCount == 0 {
		delete(m.entries, key)
	}
}
