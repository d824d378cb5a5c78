package httpapi

import (
	"net/http"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
)

func (s *server) syncRecords(w http.ResponseWriter, r *http.Request, identity auth.Identity) error {
	body, err := decodeBody[api.SyncRequest](r)
	if err != nil {
		return err
	}
	response, err := s.sync.Sync(r.Context(), identity.User.ID, body)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, response)
	return nil
}
