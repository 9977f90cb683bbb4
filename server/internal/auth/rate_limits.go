package auth

import (
	"context"
	"encoding/hex"
	"net/netip"
	"time"

	"dorobar.app/server/internal/ratelimit"
)

// ipv6SubscriberPrefixBits is the size of the network that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

var emailLimit = ratelimit.Limit{Name: "code-emails", Count: 5, Period: time.Hour}

func (s *Service) limitClientRate(ctx context.Context, limitName, clientIP string) error {
	subject := clientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	limit := ratelimit.Limit{Name: limitName, Count: s.settings.RateLimits.SignInsPerHourPerIP, Period: time.Hour}
	return s.limiter.CountRequest(ctx, limit, s.hashSubject(subject))
}

// hashSubject keeps email and IP addresses out of Redis.
func (s *Service) hashSubject(subject string) string {
	return hex.EncodeToString(s.computeHMAC("rate-limit", subject))
}
