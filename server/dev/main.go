// Command dev runs the server for development and end-to-end tests, with a local SMTP server,
// demo data and the routes under /dev. Run it from the server directory.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"dorobar.app/server/dev/demo"
	"dorobar.app/server/dev/devapi"
	"dorobar.app/server/dev/mailbox"
	"dorobar.app/server/internal/app"
	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
)

type options struct {
	databaseName string
	shouldReset  bool
	shouldSeed   bool
	// dataDirectory is DEV_DATA_DIR.
	dataDirectory string
}

func main() {
	flags := options{dataDirectory: os.Getenv("DEV_DATA_DIR")}
	flag.StringVar(&flags.databaseName, "database", "", "use the database `NAME` on the server of DATABASE_URL")
	flag.BoolVar(&flags.shouldReset, "reset", false, "drop the database and its media first")
	flag.BoolVar(&flags.shouldSeed, "demo", true, "fill an empty database with the demo data")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, flags)
	isInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, flags options) error {
	if err := checkRedis(ctx); err != nil {
		return err
	}
	target, err := prepareDatabase(ctx, flags)
	if err != nil {
		return err
	}
	codes := &devapi.CodeLog{}
	inbox, err := mailbox.Start(ctx, 0, func(email mailbox.Email) { handleEmail(email, codes) })
	if err != nil {
		return err
	}
	defer inbox.Close()
	settings, err := loadSettings(target, inbox.Port)
	if err != nil {
		return err
	}
	if flags.shouldSeed {
		seedOptions := demo.Options{Settings: settings, Now: time.Now(), DataDirectory: flags.dataDirectory, Progress: os.Stdout}
		if err := demo.Seed(ctx, seedOptions); err != nil {
			return err
		}
	}
	fmt.Printf("Serving the database %s at %s\n", target.name, settings.PublicURL)
	return serveApp(ctx, settings, codes)
}

func serveApp(ctx context.Context, settings config.Config, codes *devapi.CodeLog) (err error) {
	logins, err := demo.ListLogins()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(ctx, settings, clock.System{}, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	server.Handler = devapi.NewHandler(server, codes, logins)
	return server.Serve(ctx)
}

func handleEmail(email mailbox.Email, codes *devapi.CodeLog) {
	code := email.GetCode()
	if code == "" {
		fmt.Printf("Email to %s: %s\n", email.To, email.Subject)
		return
	}
	codes.RecordCode(devapi.Code{Email: email.To, Code: code})
	fmt.Printf("Sign-in code for %s: %s\n", email.To, code)
}
