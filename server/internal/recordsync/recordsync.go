// Package recordsync merges the records that a phone pushes and returns those that it lacks.
package recordsync

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"airmark/server/internal/api"
)

// The limits of one push and of one pulled page.
const (
	MaxBatchRecords = 1000
	MaxBatchBytes   = 4 << 20
)

// Errors that Sync returns for a refused request.
var (
	ErrCursorInvalid   = errors.New("cursor is not in this database's history; push every record with a null cursor")
	ErrAccountNotFound = errors.New("account does not exist")
)

// VersionedRecord is a valid pushed record, with the version that it gets if it is written.
type VersionedRecord struct {
	Type    string
	Record  api.Record
	Version int64
}

// PageQuery selects the records with AfterVersion < version <= MaxVersion.
type PageQuery struct {
	AfterVersion int64
	MaxVersion   int64
	MaxRecords   int
	// MaxBytes ends the page after the record that reaches it.
	MaxBytes int
}

// Page holds records in version order.
type Page struct {
	Changes     []api.Change
	LastVersion int64
	HasMore     bool
}

// Store persists records.
type Store interface {
	// WithAccountLock calls run in a transaction that holds the account's lock, and commits if run
	// returns nil. head is the account's latest version and checkpoint.
	WithAccountLock(ctx context.Context, ownerID string, run func(tx Transaction, head api.Cursor) error) error
}

// Transaction reads and writes the records of one locked account.
type Transaction interface {
	// HasCheckpoint reports whether the checkpoint exists and was created at minVersion or later.
	HasCheckpoint(ctx context.Context, checkpointID string, minVersion int64) (bool, error)
	// UpsertRecords writes each record that is new or has a greater (updatedAt, changeId).
	UpsertRecords(ctx context.Context, records []VersionedRecord) (writtenVersions []int64, err error)
	// CreateCheckpoint advances the account to version.
	CreateCheckpoint(ctx context.Context, version int64) (head api.Cursor, err error)
	ListChanges(ctx context.Context, query PageQuery) (Page, error)
}

// Service applies the sync rules.
type Service struct {
	store        Store
	accountLocks keyedMutex
}

// NewService returns a Service on store.
func NewService(store Store) *Service {
	return &Service{store: store}
}

// Sync applies one push and reads one page for the account, in one transaction.
func (s *Service) Sync(ctx context.Context, ownerID string, request api.SyncRequest) (api.SyncResponse, error) {
	// Requests that waited for the lock in the database would each hold a pooled connection.
	unlock, err := s.accountLocks.lock(ctx, ownerID)
	if err != nil {
		return api.SyncResponse{}, fmt.Errorf("wait for the account's earlier requests: %w", err)
	}
	defer unlock()

	changes := decodeChanges(request.Changes)
	var cursor api.Cursor
	if request.Cursor != nil {
		cursor = *request.Cursor
	}

	var response api.SyncResponse
	err = s.store.WithAccountLock(ctx, ownerID, func(tx Transaction, head api.Cursor) (err error) {
		response, err = pushAndPull(ctx, tx, head, cursor, changes)
		return err
	})
	return response, err
}

func pushAndPull(ctx context.Context, tx Transaction, head, cursor api.Cursor, changes []decodedChange) (api.SyncResponse, error) {
	if err := checkCursor(ctx, tx, cursor); err != nil {
		return api.SyncResponse{}, err
	}
	results, nextCursor, err := pushChanges(ctx, tx, head, changes)
	if err != nil {
		return api.SyncResponse{}, err
	}
	// The records that this request wrote lie above head, so the page leaves them out.
	page, err := tx.ListChanges(ctx, PageQuery{
		AfterVersion: cursor.SyncVersion,
		MaxVersion:   head.SyncVersion,
		MaxRecords:   MaxBatchRecords,
		MaxBytes:     MaxBatchBytes,
	})
	if err != nil {
		return api.SyncResponse{}, err
	}
	if page.HasMore {
		nextCursor.SyncVersion = page.LastVersion
	}
	return api.SyncResponse{PushResults: results, Changes: page.Changes, Cursor: nextCursor, HasMore: page.HasMore}, nil
}

// checkCursor detects a restore from a backup. A restored database reuses versions, so a cursor
// from after the backup would skip records.
func checkCursor(ctx context.Context, tx Transaction, cursor api.Cursor) error {
	if cursor.CheckpointID == nil {
		if cursor.SyncVersion > 0 {
			return ErrCursorInvalid
		}
		return nil
	}
	exists, err := tx.HasCheckpoint(ctx, *cursor.CheckpointID, cursor.SyncVersion)
	if err != nil {
		return err
	}
	if !exists {
		return ErrCursorInvalid
	}
	return nil
}

// pushChanges returns one result per change, and the account's new head.
func pushChanges(ctx context.Context, tx Transaction, head api.Cursor, changes []decodedChange) ([]api.PushResult, api.Cursor, error) {
	firstVersion := head.SyncVersion + 1
	results := make([]api.PushResult, len(changes))
	records := make([]VersionedRecord, 0, len(changes))
	for index, change := range changes {
		results[index] = api.PushResult{Type: change.recordType, ID: change.id, ChangeID: change.changeID}
		if change.err != nil {
			results[index].Status = api.PushStatusRejected
			results[index].Error = toFieldError(change.err)
			continue
		}
		results[index].Status = api.PushStatusSuperseded
		records = append(records, VersionedRecord{
			Type:    change.recordType,
			Record:  change.record,
			Version: firstVersion + int64(index),
		})
	}

	writtenVersions, err := tx.UpsertRecords(ctx, records)
	if err != nil {
		return nil, api.Cursor{}, err
	}
	if len(writtenVersions) == 0 {
		return results, head, nil
	}
	for _, version := range writtenVersions {
		results[version-firstVersion].Status = api.PushStatusApplied
	}
	head, err = tx.CreateCheckpoint(ctx, slices.Max(writtenVersions))
	return results, head, err
}
