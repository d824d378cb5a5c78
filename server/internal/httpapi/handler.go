package httpapi

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"airmark/server/internal/auth"
	"airmark/server/internal/validation"
)

// handle adapts a handler that either writes a response or returns an error.
func (s *server) handle(handler func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if err := handler(w, r); err != nil {
			s.writeError(w, r, err)
		}
	}
}

// handleAuthenticated is handle for a handler that needs a valid access token.
func (s *server) handleAuthenticated(handler func(http.ResponseWriter, *http.Request, auth.Identity) error) http.HandlerFunc {
	return s.handle(func(w http.ResponseWriter, r *http.Request) error {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrUnauthorized
		}
		identity, err := s.auth.Authenticate(r.Context(), token)
		if err != nil {
			return err
		}
		return handler(w, r, identity)
	})
}

// decodeBody reads and validates the JSON body.
func decodeBody[T any](r *http.Request) (T, error) {
	var body T
	data, err := io.ReadAll(r.Body)
	if err != nil {
		return body, fmt.Errorf("%w: %w", errBodyIncomplete, err)
	}
	err = validation.Decode(data, &body)
	return body, err
}

func (s *server) writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		s.logger.Warn("response not delivered", "error", err)
	}
}
