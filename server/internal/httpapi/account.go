package httpapi

import (
	"net/http"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
)

func (s *server) changePassword(w http.ResponseWriter, r *http.Request, identity auth.Identity) error {
	body, err := decodeBody[api.ChangePasswordRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, identity.User.Email); err != nil {
		return err
	}
	if err := s.auth.ChangePassword(r.Context(), identity, body.CurrentPassword, body.NewPassword); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (s *server) deleteAccount(w http.ResponseWriter, r *http.Request, identity auth.Identity) error {
	body, err := decodeBody[api.DeleteAccountRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, identity.User.Email); err != nil {
		return err
	}
	if err := s.auth.DeleteAccount(r.Context(), identity, body.Password); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (s *server) getAccountStatus(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.AccountStatusRequest](r)
	if err != nil {
		return err
	}
	deletedAt, err := s.auth.FindDeletionTime(r.Context(), body.AccountID)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, api.AccountStatus{DeletedAt: deletedAt})
	return nil
}
