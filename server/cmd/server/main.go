// Command server runs the Airmark API. docs/server.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"airmark/server/internal/auth"
	"airmark/server/internal/config"
	"airmark/server/internal/httpapi"
	"airmark/server/internal/mail"
	"airmark/server/internal/postgres"
	"airmark/server/internal/recordsync"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	requestTimeout    = 20 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 16 << 10
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Environ(), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

// run serves until ctx ends, then finishes the requests and the mail in progress.
func run(ctx context.Context, environment []string, logOutput io.Writer) error {
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: cfg.LogLevel}))

	mailer, err := mail.NewSender(cfg.SMTP)
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, cfg.DatabaseURL, cfg.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer store.Close()

	authService, err := auth.NewService(auth.Options{
		Store:      store,
		Mailer:     mailer,
		Logger:     logger,
		Now:        time.Now,
		Secret:     []byte(cfg.JWTSecret),
		BcryptCost: cfg.BcryptCost,
	})
	if err != nil {
		return err
	}
	defer authService.WaitForBackgroundTasks()

	router := httpapi.NewRouter(httpapi.Options{
		Auth:           authService,
		Sync:           recordsync.NewService(store),
		PingDatabase:   store.Ping,
		Logger:         logger,
		RateLimit:      cfg.RateLimit,
		CORSOrigins:    cfg.CORSOrigins,
		TrustedProxies: cfg.TrustedProxies,
		RequestTimeout: requestTimeout,
	})
	return serveHTTP(ctx, net.JoinHostPort(cfg.ListenHost, strconv.Itoa(int(cfg.Port))), router, logger)
}

func serveHTTP(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down: %w", err), server.Close())
	}
	return nil
}
