package httpapi

import (
	"net/http"
	"slices"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
	"airmark/server/internal/recordsync"
)

// boundedSyncRequest is api.SyncRequest with room for one change over the limit. encoding/json
// skips the elements past an array's end, where a slice would grow to hold two million tiny ones.
type boundedSyncRequest struct {
	Cursor  *api.Cursor                                 `json:"cursor"`
	Changes *[recordsync.MaxBatchRecords + 1]api.Change `json:"changes" validate:"required"`
}

func (s *server) syncRecords(w http.ResponseWriter, r *http.Request, identity auth.Identity) error {
	body, err := decodeBody[boundedSyncRequest](r)
	if err != nil {
		return err
	}
	changes := slices.DeleteFunc(body.Changes[:], func(change api.Change) bool { return change == nil })
	response, err := s.sync.Sync(r.Context(), identity.User.ID, api.SyncRequest{Cursor: body.Cursor, Changes: changes})
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, response)
	return nil
}
