// Package postgres implements auth.Store and recordsync.Store on PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Store is a connection pool to a migrated database.
type Store struct {
	pool *pgxpool.Pool
}

// Open applies the pending migrations and returns a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	poolConfig.MaxConns = maxConnections

	if err := applyMigrations(ctx, *poolConfig.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate database: %w", err)
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Ping checks that the database responds.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// Close waits for the connections in use and closes the pool.
func (s *Store) Close() {
	s.pool.Close()
}

// runTransaction uses read committed whatever the database's default is: a statement that follows
// a row lock must see what the lock's previous holder committed.
func (s *Store) runTransaction(ctx context.Context, run func(pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, s.pool, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, run)
}
