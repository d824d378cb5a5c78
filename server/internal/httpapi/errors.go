package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
	"airmark/server/internal/recordsync"
	"airmark/server/internal/validation"
)

var (
	errRouteNotFound       = errors.New("route does not exist")
	errMethodNotAllowed    = errors.New("route does not support this method")
	errBodyIncomplete      = errors.New("body was not received in full")
	errTooManyChanges      = fmt.Errorf("changes must have at most %d records", recordsync.MaxBatchRecords)
	errRateLimited         = errors.New("too many requests; retry after the seconds in Retry-After")
	errDatabaseUnavailable = errors.New("database is unreachable")
)

var errorMappings = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{errBodyIncomplete, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{auth.ErrUnauthorized, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{recordsync.ErrAccountNotFound, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{auth.ErrInvalidCredentials, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials},
	// The app answers a 401 by refreshing its tokens and then signing out, so these two are 403.
	{auth.ErrWrongPassword, http.StatusForbidden, api.ErrorCodeWrongPassword},
	{auth.ErrResetCodeInvalid, http.StatusForbidden, api.ErrorCodeResetCodeInvalid},
	{errRouteNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
	{auth.ErrEmailTaken, http.StatusConflict, api.ErrorCodeEmailTaken},
	{recordsync.ErrCursorInvalid, http.StatusConflict, api.ErrorCodeCursorInvalid},
	{errTooManyChanges, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{errRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{context.DeadlineExceeded, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{context.Canceled, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
}

func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, body := mapError(err)
	// context.Canceled means that the client disconnected, which is routine for a phone.
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		s.logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	s.writeJSON(w, status, body)
}

// mapError sends only the messages of known errors, because a wrapped one may describe internals.
func mapError(err error) (int, api.ErrorResponse) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("body must have at most %d bytes", tooLarge.Limit)
		return http.StatusRequestEntityTooLarge, api.ErrorResponse{Code: api.ErrorCodePayloadTooLarge, Message: message}
	}
	if invalid, ok := errors.AsType[*validation.Error](err); ok {
		body := api.ErrorResponse{Code: api.ErrorCodeInvalidRequest, Message: invalid.Error()}
		if invalid.Field != "" {
			body.Field = &invalid.Field
		}
		return http.StatusBadRequest, body
	}
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping.status, api.ErrorResponse{Code: mapping.code, Message: mapping.err.Error()}
		}
	}
	return http.StatusInternalServerError, api.ErrorResponse{Code: api.ErrorCodeInternalError, Message: "internal error"}
}
