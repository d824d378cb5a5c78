openapi: 3.1.0
info:
  title: Airmark API
  version: 1.0.0
  description: >-
    Accounts and record sync for the Airmark app. String lengths count Unicode code points. The
    server enforces each limit through the `validate` tag beside it.
security:
  - accessToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and its first auth session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201': { $ref: '#/components/responses/Authenticated' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '409':
          description: '`email_taken`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/login:
    post:
      operationId: logIn
      summary: Start an auth session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200': { $ref: '#/components/responses/Authenticated' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401':
          description: '`invalid_credentials`: the email is unknown or the password is wrong.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for a new token pair.
      description: A refresh token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new token pair.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/logout:
    post:
      operationId: logOut
      summary: End the auth session of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: 'The auth session has ended, or the token named none.' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Email a six-digit reset code.
      description: >-
        A code replaces the previous one, lasts 10 minutes and allows five attempts. An account
        gets at most five codes in 24 hours.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: The response is the same whether or not a code is sent. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code, end every auth session and start a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmPasswordResetRequest' }
      responses:
        '200': { $ref: '#/components/responses/Authenticated' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403':
          description: '`reset_code_invalid`: the code is wrong, used, expired or out of attempts.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its records and auth sessions.
      description: Only its id and the time of the deletion are kept, for `/account/status`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204': { description: The account is deleted. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/WrongPassword' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account/password:
    post:
      operationId: changePassword
      summary: Set a new password and end the account's other auth sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204': { description: The password is changed. The caller's tokens stay valid. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/WrongPassword' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account/status:
    post:
      operationId: getAccountStatus
      summary: Report whether an account was deleted.
      description: >-
        It needs no token, because a signed-out phone can still hold the account's records. An
        unknown account gets the same answer as an existing one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountStatusRequest' }
      responses:
        '200':
          description: The account's status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountStatus' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /sync:
    post:
      operationId: syncRecords
      summary: Push changed records and pull one page of the records above the cursor.
      description: >-
        Of two versions of a record, the greater `(updatedAt, changeId)` wins. A request holds at
        most 1,000 records and 4 MiB.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: The result of each pushed record, and one page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409':
          description: >-
            `cursor_invalid`: the database was restored from a backup that precedes the cursor.
            Nothing was stored. Push every record again with a null cursor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        5XX: { $ref: '#/components/responses/ServerError' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Authenticated:
      description: The user and the token pair of a new auth session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AuthResponse' }
    InvalidRequest:
      description: '`invalid_request`: the body is malformed, or `field` breaks a rule.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid or expired, or its auth session has ended.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    WrongPassword:
      description: '`wrong_password`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    PayloadTooLarge:
      description: '`payload_too_large`: over 4 MiB or 1,000 records on `/sync`, over 8 KiB elsewhere.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          description: Seconds to wait.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    ServerError:
      description: '`internal_error` (500) or `unavailable` (503). The request can be repeated.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - invalid_credentials
        - wrong_password
        - reset_code_invalid
        - not_found
        - method_not_allowed
        - email_taken
        - cursor_invalid
        - payload_too_large
        - rate_limited
        - internal_error
        - unavailable
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical detail. Not text for users. }
        field: { type: string, description: The request field at fault. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Id:
      type: string
      description: A UUID in lowercase, so that strings and bytes sort alike.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      format: date-time
      description: UTC (`Z`), with at most millisecond precision, in years 1 to 9999.
      x-go-type: string
    Email:
      type: string
      description: Trimmed and case-insensitive.
      maxLength: 254
    NewPassword:
      type: string
      description: At least 8 characters and at most 72 bytes of UTF-8.
      minLength: 8

    User:
      type: object
      required: [id, email, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        createdAt: { type: string, format: date-time }
    TokenPair:
      type: object
      required: [token, refreshToken]
      properties:
        token: { type: string, description: The access token. It lasts 15 minutes. }
        refreshToken: { type: string, description: It lasts 180 days. }
    AuthResponse:
      allOf:
        - $ref: '#/components/schemas/TokenPair'
        - type: object
          required: [user]
          properties:
            user: { $ref: '#/components/schemas/User' }
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
          x-oapi-codegen-extra-tags: { validate: email_address }
        password:
          $ref: '#/components/schemas/NewPassword'
          x-oapi-codegen-extra-tags: { validate: 'min=8,max_bytes=72' }
        previousAccountId:
          $ref: '#/components/schemas/Id'
          description: >-
            The id under which the phone holds records for this email. The account gets it, unless
            an existing or deleted account has it. This recovers an account that a restore dropped.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,id' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
          x-oapi-codegen-extra-tags: { validate: email_address }
        password:
          type: string
          x-oapi-codegen-extra-tags: { validate: required }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: required }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
          x-oapi-codegen-extra-tags: { validate: email_address }
    ConfirmPasswordResetRequest:
      type: object
      required: [email, code, newPassword]
      properties:
        email:
          $ref: '#/components/schemas/Email'
          x-oapi-codegen-extra-tags: { validate: email_address }
        code:
          type: string
          description: The six digits from the email. Whitespace is ignored.
          x-oapi-codegen-extra-tags: { validate: required }
        newPassword:
          $ref: '#/components/schemas/NewPassword'
          x-oapi-codegen-extra-tags: { validate: 'min=8,max_bytes=72' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          x-oapi-codegen-extra-tags: { validate: required }
        newPassword:
          $ref: '#/components/schemas/NewPassword'
          x-oapi-codegen-extra-tags: { validate: 'min=8,max_bytes=72' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password:
          type: string
          x-oapi-codegen-extra-tags: { validate: required }
    AccountStatusRequest:
      type: object
      required: [accountId]
      properties:
        accountId:
          $ref: '#/components/schemas/Id'
          x-oapi-codegen-extra-tags: { validate: id }
    AccountStatus:
      type: object
      required: [deletedAt]
      properties:
        deletedAt:
          type: [string, 'null']
          format: date-time
          description: Null unless `DELETE /account` deleted the account.

    Cursor:
      type: object
      required: [syncVersion, checkpointId]
      properties:
        syncVersion:
          type: integer
          format: int64
          minimum: 0
          x-oapi-codegen-extra-tags: { validate: min=0 }
        checkpointId:
          description: Null until the account stores its first record.
          oneOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,id' }
    SyncRequest:
      type: object
      required: [cursor, changes]
      properties:
        cursor:
          description: The cursor of the previous response. Null pulls from the start.
          oneOf: [{ $ref: '#/components/schemas/Cursor' }, { type: 'null' }]
        changes:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Change' }
    SyncResponse:
      type: object
      required: [pushResults, changes, cursor, hasMore]
      properties:
        pushResults:
          type: array
          description: One result per pushed record, in the order of the request.
          items: { $ref: '#/components/schemas/PushResult' }
        changes:
          type: array
          description: Records above the cursor in version order, except those this request wrote.
          maxItems: 1000
          items: { $ref: '#/components/schemas/Change' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
    PushStatus:
      type: string
      description: '`superseded` means that the server already holds this version or a greater one.'
      enum: [applied, superseded, rejected]
    PushResult:
      type: object
      description: "`type`, `id` and `changeId` repeat the pushed record's, or are empty if it had none."
      required: [type, id, changeId, status]
      properties:
        type: { type: string }
        id: { type: string }
        changeId: { type: string }
        status: { $ref: '#/components/schemas/PushStatus' }
        error: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      required: [field, reason]
      properties:
        field:
          type: string
          description: A path such as `protocolSnapshot.restSec`. Empty for the whole record.
        reason: { type: string, description: 'For example, `must be at most 600`.' }

    Change:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/Roster'
        - $ref: '#/components/schemas/Athlete'
        - $ref: '#/components/schemas/Protocol'
        - $ref: '#/components/schemas/Target'
        - $ref: '#/components/schemas/Session'
        - $ref: '#/components/schemas/Set'
        - $ref: '#/components/schemas/Jump'
        - $ref: '#/components/schemas/Settings'
      discriminator:
        propertyName: type
        mapping:
          roster: '#/components/schemas/Roster'
          athlete: '#/components/schemas/Athlete'
          protocol: '#/components/schemas/Protocol'
          target: '#/components/schemas/Target'
          session: '#/components/schemas/Session'
          set: '#/components/schemas/Set'
          jump: '#/components/schemas/Jump'
          settings: '#/components/schemas/Settings'
    SyncFields:
      type: object
      required: [id, updatedAt, deletedAt, changeId]
      properties:
        id:
          $ref: '#/components/schemas/Id'
          x-oapi-codegen-extra-tags: { validate: id }
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
          x-oapi-codegen-extra-tags: { validate: timestamp }
        deletedAt:
          oneOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,timestamp' }
        changeId:
          $ref: '#/components/schemas/Id'
          x-oapi-codegen-extra-tags: { validate: id }

    Sex: { type: string, enum: [F, M, X] }
    Metric: { type: string, enum: [height, rsi, air, ground] }
    JumpType: { type: string, enum: [standard, depth, hurdle] }
    ProtocolMode: { type: string, enum: [count, duration] }
    Comparator: { type: string, enum: [gte, lte] }
    SessionState: { type: string, enum: [draft, live, paused, ended] }
    SetState: { type: string, enum: [running, complete, discarded] }
    LengthUnit: { type: string, enum: [cm, in] }

    Roster:
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, name, createdAt]
          properties:
            type: { type: string, enum: [roster], x-go-type: string }
            name:
              type: string
              minLength: 1
              maxLength: 60
              x-oapi-codegen-extra-tags: { validate: 'not_blank,max=60,no_nul' }
            createdAt:
              $ref: '#/components/schemas/Timestamp'
              x-oapi-codegen-extra-tags: { validate: timestamp }
    Athlete:
      description: '`firstName` or `lastName` may be empty, but not both.'
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, rosterId, firstName, lastName, bib, birthDate, sex, massKg, notes]
          properties:
            type: { type: string, enum: [athlete], x-go-type: string }
            rosterId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            firstName:
              type: string
              maxLength: 60
              x-oapi-codegen-extra-tags: { validate: 'max=60,no_nul' }
            lastName:
              type: string
              maxLength: 60
              x-oapi-codegen-extra-tags: { validate: 'max=60,no_nul' }
            bib:
              type: [string, 'null']
              maxLength: 10
              x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10,no_nul' }
            birthDate:
              type: [string, 'null']
              format: date
              x-go-type: string
              x-oapi-codegen-extra-tags: { validate: 'omitnil,date' }
            sex:
              oneOf: [{ $ref: '#/components/schemas/Sex' }, { type: 'null' }]
              x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=F M X' }
            massKg:
              type: [number, 'null']
              format: double
              minimum: 20
              maximum: 250
              x-oapi-codegen-extra-tags: { validate: 'omitnil,min=20,max=250' }
            notes:
              type: [string, 'null']
              maxLength: 2000
              x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000,no_nul' }
    ProtocolFields:
      type: object
      required:
        - isDefault
        - name
        - jumpType
        - boxHeightCm
        - hurdleHeightCm
        - mode
        - jumpCount
        - durationSec
        - restSec
        - metrics
        - excludeFirst
        - bestN
        - showDropOff
      properties:
        isDefault: { type: boolean }
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'not_blank,max=60,no_nul' }
        jumpType:
          $ref: '#/components/schemas/JumpType'
          x-oapi-codegen-extra-tags: { validate: oneof=standard depth hurdle }
        boxHeightCm:
          type: [number, 'null']
          description: Set exactly when `jumpType` is `depth`.
          format: double
          minimum: 5
          maximum: 150
          x-oapi-codegen-extra-tags:
            validate: required_if=JumpType depth,excluded_unless=JumpType depth,omitnil,min=5,max=150
        hurdleHeightCm:
          type: [number, 'null']
          description: Set exactly when `jumpType` is `hurdle`.
          format: double
          minimum: 5
          maximum: 150
          x-oapi-codegen-extra-tags:
            validate: required_if=JumpType hurdle,excluded_unless=JumpType hurdle,omitnil,min=5,max=150
        mode:
          $ref: '#/components/schemas/ProtocolMode'
          x-oapi-codegen-extra-tags: { validate: oneof=count duration }
        jumpCount:
          type: [integer, 'null']
          description: Set exactly when `mode` is `count`.
          format: int32
          minimum: 1
          maximum: 50
          x-oapi-codegen-extra-tags:
            validate: required_if=Mode count,excluded_unless=Mode count,omitnil,min=1,max=50
        durationSec:
          type: [integer, 'null']
          description: Set exactly when `mode` is `duration`.
          format: int32
          minimum: 5
          maximum: 60
          x-oapi-codegen-extra-tags:
            validate: required_if=Mode duration,excluded_unless=Mode duration,omitnil,min=5,max=60
        restSec:
          type: integer
          format: int32
          minimum: 0
          maximum: 600
          x-oapi-codegen-extra-tags: { validate: 'min=0,max=600' }
        metrics:
          type: array
          description: The first is the primary metric.
          minItems: 1
          maxItems: 4
          uniqueItems: true
          items: { $ref: '#/components/schemas/Metric' }
          x-oapi-codegen-extra-tags:
            { validate: 'min=1,max=4,unique,dive,oneof=height rsi air ground' }
        excludeFirst: { type: boolean }
        bestN:
          type: [integer, 'null']
          description: In count mode, at most `jumpCount`, less one with `excludeFirst`.
          format: int32
          minimum: 1
          maximum: 50
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=50' }
        showDropOff: { type: boolean }
    Protocol:
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - $ref: '#/components/schemas/ProtocolFields'
        - type: object
          required: [type]
          properties:
            type: { type: string, enum: [protocol], x-go-type: string }
    ProtocolSnapshot:
      allOf:
        - $ref: '#/components/schemas/ProtocolFields'
        - type: object
          required: [id]
          properties:
            id:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
    Target:
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, sessionId, athleteId, metric, comparator, value]
          properties:
            type: { type: string, enum: [target], x-go-type: string }
            sessionId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            athleteId:
              description: Null for a target that the session's athletes share.
              oneOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
              x-oapi-codegen-extra-tags: { validate: 'omitnil,id' }
            metric:
              $ref: '#/components/schemas/Metric'
              x-oapi-codegen-extra-tags: { validate: oneof=height rsi air ground }
            comparator:
              $ref: '#/components/schemas/Comparator'
              x-oapi-codegen-extra-tags: { validate: oneof=gte lte }
            value:
              type: number
              format: double
              exclusiveMinimum: 0
              x-oapi-codegen-extra-tags: { validate: gt=0 }
    Session:
      description: "`endedAt` may precede `startedAt`, because a phone's clock can be set back."
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, rosterId, athleteIds, startedAt, endedAt, state, matId]
          properties:
            type: { type: string, enum: [session], x-go-type: string }
            rosterId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            athleteIds:
              type: array
              description: In queue order.
              maxItems: 10000
              items: { $ref: '#/components/schemas/Id' }
              x-go-name: AthleteIDs
              x-oapi-codegen-extra-tags: { validate: 'max=10000,dive,id' }
            startedAt:
              $ref: '#/components/schemas/Timestamp'
              x-oapi-codegen-extra-tags: { validate: timestamp }
            endedAt:
              oneOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
              x-oapi-codegen-extra-tags: { validate: 'omitnil,timestamp' }
            state:
              $ref: '#/components/schemas/SessionState'
              x-oapi-codegen-extra-tags: { validate: oneof=draft live paused ended }
            matId:
              type: [string, 'null']
              description: The mat's Bluetooth device id on the recording phone.
              maxLength: 255
              x-oapi-codegen-extra-tags: { validate: 'omitnil,max=255,no_nul' }
    Set:
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, sessionId, athleteId, protocolId, protocolSnapshot, startedAt, state]
          properties:
            type: { type: string, enum: [set], x-go-type: string }
            sessionId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            athleteId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            protocolId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            protocolSnapshot: { $ref: '#/components/schemas/ProtocolSnapshot' }
            startedAt:
              $ref: '#/components/schemas/Timestamp'
              x-oapi-codegen-extra-tags: { validate: timestamp }
            state:
              $ref: '#/components/schemas/SetState'
              x-oapi-codegen-extra-tags: { validate: oneof=running complete discarded }
    Jump:
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, setId, index, groundMs, airMs, heightCm, rsi, takeoffAt]
          properties:
            type: { type: string, enum: [jump], x-go-type: string }
            setId:
              $ref: '#/components/schemas/Id'
              x-oapi-codegen-extra-tags: { validate: id }
            index:
              type: integer
              format: int32
              minimum: 1
              x-oapi-codegen-extra-tags: { validate: min=1 }
            groundMs:
              type: [integer, 'null']
              format: int32
              minimum: 80
              maximum: 3000
              x-oapi-codegen-extra-tags: { validate: 'omitnil,min=80,max=3000' }
            airMs:
              type: integer
              format: int32
              minimum: 100
              maximum: 1200
              x-oapi-codegen-extra-tags: { validate: 'min=100,max=1200' }
            heightCm:
              type: number
              format: double
              exclusiveMinimum: 0
              x-oapi-codegen-extra-tags: { validate: gt=0 }
            rsi:
              type: [number, 'null']
              format: double
              exclusiveMinimum: 0
              x-go-name: RSI
              x-oapi-codegen-extra-tags: { validate: 'omitnil,gt=0' }
            takeoffAt:
              $ref: '#/components/schemas/Timestamp'
              x-oapi-codegen-extra-tags: { validate: timestamp }
    Settings:
      description: An account has one settings record. Its `id` is a constant of the app.
      allOf:
        - $ref: '#/components/schemas/SyncFields'
        - type: object
          required: [type, units, soundOn]
          properties:
            type: { type: string, enum: [settings], x-go-type: string }
            units:
              $ref: '#/components/schemas/LengthUnit'
              x-oapi-codegen-extra-tags: { validate: oneof=cm in }
            soundOn: { type: boolean }
