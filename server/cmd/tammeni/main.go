// Command tammeni is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage: tammeni <command>

Commands:
  serve                   Serve the API until SIGINT or SIGTERM
  migrate                 Apply the pending database migrations
  grant-staff <user-id>   Give a user the staff flag
  revoke-staff <user-id>  Remove a user's staff flag
  rotate-keys             Wrap the data keys with MASTER_KEY and add a new data key

Configuration comes from environment variables.`

var errUsage = errors.New("unknown command or wrong number of arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)

	if err := run(ctx, os.Args[1:], env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, "tammeni:", err)
		if errors.Is(err, errUsage) {
			fmt.Fprintf(os.Stderr, "\n%s\n", usage)
			os.Exit(2)
		}
		os.Exit(1)
	}
}

func run(ctx context.Context, args []string, environment map[string]string) error {
	if len(args) == 0 {
		return errUsage
	}
	switch command, operands := args[0], args[1:]; {
	case command == "serve" && len(operands) == 0:
		return serve(ctx, environment)
	case command == "migrate" && len(operands) == 0:
		return migrate(ctx, environment)
	case command == "grant-staff" && len(operands) == 1:
		return setStaff(ctx, environment, operands[0], true)
	case command == "revoke-staff" && len(operands) == 1:
		return setStaff(ctx, environment, operands[0], false)
	case command == "rotate-keys" && len(operands) == 0:
		return rotateKeys(ctx, environment)
	case command == "help", command == "-h", command == "--help":
		fmt.Println(usage)
		return nil
	default:
		return errUsage
	}
}
