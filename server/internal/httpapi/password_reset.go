package httpapi

import (
	"net/http"

	"airmark/server/internal/api"
)

func (s *server) requestPasswordReset(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.PasswordResetRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, body.Email); err != nil {
		return err
	}
	s.auth.RequestPasswordReset(r.Context(), body.Email)
	w.WriteHeader(http.StatusAccepted)
	return nil
}

func (s *server) confirmPasswordReset(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.ConfirmPasswordResetRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, body.Email); err != nil {
		return err
	}
	login, err := s.auth.ConfirmPasswordReset(r.Context(), body.Email, body.Code, body.NewPassword)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, toAuthResponse(login))
	return nil
}
