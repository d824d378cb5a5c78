package httpapi

import (
	"net/http"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
)

func (s *server) signUp(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.SignUpRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, body.Email); err != nil {
		return err
	}
	login, err := s.auth.SignUp(r.Context(), body.Email, body.Password, body.PreviousAccountID)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusCreated, toAuthResponse(login))
	return nil
}

func (s *server) logIn(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.LogInRequest](r)
	if err != nil {
		return err
	}
	if err := s.limitByEmail(w, r, body.Email); err != nil {
		return err
	}
	login, err := s.auth.LogIn(r.Context(), body.Email, body.Password)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, toAuthResponse(login))
	return nil
}

func (s *server) refreshTokens(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.RefreshTokenRequest](r)
	if err != nil {
		return err
	}
	tokens, err := s.auth.RefreshTokens(r.Context(), body.RefreshToken)
	if err != nil {
		return err
	}
	s.writeJSON(w, http.StatusOK, toTokenPair(tokens))
	return nil
}

func (s *server) logOut(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[api.RefreshTokenRequest](r)
	if err != nil {
		return err
	}
	if err := s.auth.LogOut(r.Context(), body.RefreshToken); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func toAuthResponse(login auth.Login) api.AuthResponse {
	return api.AuthResponse{
		TokenPair: toTokenPair(login.Tokens),
		User:      api.User{ID: login.User.ID, Email: login.User.Email, CreatedAt: login.User.CreatedAt.UTC()},
	}
}

func toTokenPair(tokens auth.TokenPair) api.TokenPair {
	return api.TokenPair{Token: tokens.AccessToken, RefreshToken: tokens.RefreshToken}
}
