package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"airmark/server/internal/api"
)

const healthCheckTimeout = 3 * time.Second

func (s *server) getHealth(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), healthCheckTimeout)
	defer cancel()

	if err := s.pingDatabase(ctx); err != nil {
		return fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	s.writeJSON(w, http.StatusOK, api.Health{Status: api.HealthStatusOk})
	return nil
}
