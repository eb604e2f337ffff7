version: '2'

run:
  build-tags: [integration]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tammeni.app/server]

linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars

  exclusions:
    presets: [std-error-handling]
    rules:
      - path: _test\.go
        linters: [gosec]
      # The order of a benchmark's requests is no secret.
      - path: bench/
        text: G404

  settings:
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true

    # Each rule after the first denies one layer to every package that is not above it.
    depguard:
      rules:
        stand-ins:
          files:
            - '**/server/{cmd,internal}/**'
            - '!**/{clocktest,databasetest,servertest}/*.go'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/dev
            - pkg: tammeni.app/server/internal/clock/clocktest
            - pkg: tammeni.app/server/internal/database/databasetest
            - pkg: tammeni.app/server/internal/servertest

        identity:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{careteam,doctor,ledger,notification,patient,upload,booking,call,chat,directory,outcome,payment,verification,account,server,servertest}/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/audit$
            - pkg: tammeni.app/server/internal/auth$

        records:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{booking,call,chat,directory,outcome,payment,verification,account,server,servertest}/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/careteam$
            - pkg: tammeni.app/server/internal/doctor$
            - pkg: tammeni.app/server/internal/ledger$
            - pkg: tammeni.app/server/internal/notification$
            - pkg: tammeni.app/server/internal/patient$
            - pkg: tammeni.app/server/internal/upload$

        booking:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{call,chat,directory,outcome,payment,verification,account,server,servertest}/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/booking$

        features:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{account,server,servertest}/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/call$
            - pkg: tammeni.app/server/internal/chat$
            - pkg: tammeni.app/server/internal/directory$
            - pkg: tammeni.app/server/internal/outcome$
            - pkg: tammeni.app/server/internal/payment$
            - pkg: tammeni.app/server/internal/verification$

        account:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{server,servertest}/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/account$

        server:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/servertest/**'
            - '!$test'
          deny:
            - pkg: tammeni.app/server/internal/server$
