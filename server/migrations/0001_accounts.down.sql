DROP TABLE password_reset_codes, auth_sessions, users;
