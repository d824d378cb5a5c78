package httpapi

import (
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
	"airmark/server/internal/recordsync"
)

// boundedSyncRequest is api.SyncRequest with bounded memory use.
type boundedSyncRequest struct {
	Cursor  *api.Cursor    `json:"cursor"`
	Changes boundedChanges `json:"changes" validate:"required"`
}

// boundedChanges keeps at most one element over the limit. A body can hold two million tiny ones.
type boundedChanges []api.Change

func (c *boundedChanges) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	if decoder.PeekKind() != '[' {
		return json.UnmarshalDecode(decoder, (*[]api.Change)(c))
	}
	if _, err := decoder.ReadToken(); err != nil {
		return err
	}
	*c = boundedChanges{}
	for decoder.PeekKind() != ']' {
		element, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		if len(*c) <= recordsync.MaxBatchRecords {
			*c = append(*c, api.Change(element.Clone()))
		}
	}
	_, err := decoder.ReadToken()
	return err
}

func (s *server) syncRecords(w http.ResponseWriter, r *http.Request, identity auth.Identity) error {
	body, err := decodeBody[boundedSyncRequest](r)
	if err != nil {
		return err
	}
	if len(body.Changes) > recordsync.MaxBatchRecords {
		return errTooManyChanges
	}
	response, err := s.sync.Sync(r.Context(), identity.User.ID, api.SyncRequest{Cursor: body.Cursor, Changes: body.Changes})
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, response)
	return nil
}
