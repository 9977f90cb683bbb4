SELECT name, coalesce(content, '[]') AS content FROM (
    SELECT 'profile', to_json(item) FROM (
        SELECT users.id, email, display_name AS "displayName", @mediaURLPrefix || avatar_key AS "avatarUrl",
            home_neighborhood_id AS "homeNeighborhoodId", neighborhoods.name AS "homeNeighborhoodName",
            role, language, points, review_count AS "reviewCount", upheld_report_count AS "upheldReportCount",
            shares_check_ins AS "sharesCheckIns", emails_unread_messages AS "emailsUnreadMessages",
            push_token AS "pushToken", rules_accepted_at AS "rulesAcceptedAt", created_at AS "createdAt"
        FROM users LEFT JOIN neighborhoods ON neighborhoods.id = home_neighborhood_id
        WHERE users.id = @userID
    ) item

    UNION ALL SELECT 'sessions', json_agg(item ORDER BY "createdAt") FROM (
        SELECT created_at AS "createdAt", expires_at AS "expiresAt" FROM sessions WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'reviews', json_agg(item ORDER BY "createdAt") FROM (
        SELECT reviews.id, place_id AS "placeId", places.name AS "placeName", rating, text, reviews.status,
            removal_reason AS "removalReason", is_visited AS "isVisited",
            reviews.created_at AS "createdAt", reviews.updated_at AS "updatedAt"
        FROM reviews JOIN places ON places.id = place_id
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'replies', json_agg(item ORDER BY "createdAt") FROM (
        SELECT reviews.id AS "reviewId", place_id AS "placeId", places.name AS "placeName",
            owner_reply AS text, reply_at AS "createdAt"
        FROM reviews JOIN places ON places.id = place_id
        WHERE owner_id = @userID AND owner_reply IS NOT NULL
    ) item

    UNION ALL SELECT 'photos', json_agg(item ORDER BY "createdAt") FROM (
        SELECT photos.id, place_id AS "placeId", places.name AS "placeName", review_id AS "reviewId",
            @mediaURLPrefix || storage_key AS url, width, height, photos.status, photos.created_at AS "createdAt"
        FROM photos JOIN places ON places.id = place_id
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'checkIns', json_agg(item ORDER BY "visitedAt") FROM (
        SELECT check_ins.id, place_id AS "placeId", places.name AS "placeName",
            visited_at AS "visitedAt", is_shared AS "isShared"
        FROM check_ins JOIN places ON places.id = place_id
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'pointEvents', json_agg(item ORDER BY "createdAt") FROM (
        SELECT kind, amount, source_id AS "sourceId", neighborhood_id AS "neighborhoodId", created_at AS "createdAt"
        FROM point_events
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'savedPlaces', json_agg(item ORDER BY "createdAt") FROM (
        SELECT place_id AS "placeId", places.name AS "placeName", saved_places.created_at AS "createdAt"
        FROM saved_places JOIN places ON places.id = place_id
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'messages', json_agg(item ORDER BY "createdAt") FROM (
        SELECT messages.id, thread_id AS "threadId", place_id AS "placeId", places.name AS "placeName",
            sender_id = @userID AS "isOwn", body, messages.status, messages.created_at AS "createdAt"
        FROM threads JOIN messages ON thread_id = threads.id JOIN places ON places.id = place_id
        WHERE (threads.user_id = @userID OR threads.owner_id = @userID)
            AND (sender_id = @userID OR (NOT is_dropped AND messages.status = 'visible'))
    ) item

    UNION ALL SELECT 'notifications', json_agg(item ORDER BY "createdAt") FROM (
        SELECT event, place_id AS "placeId", reason, created_at AS "createdAt" FROM notifications WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'businesses', json_agg(item ORDER BY "createdAt") FROM (
        SELECT id, name, name_en AS "nameEn", slug, category_id AS "categoryId", lat, lng, address, phone, hours,
            reopens_on AS "reopensOn", status, status_reason AS "statusReason", created_at AS "createdAt",
            ARRAY(
                SELECT json_build_object('name', name, 'price', price, 'description', description)
                FROM menu_items WHERE place_id = places.id ORDER BY sort_index
            ) AS "menuItems"
        FROM places
        WHERE owner_id = @userID
    ) item

    UNION ALL SELECT 'claims', json_agg(item ORDER BY "createdAt") FROM (
        SELECT claims.id, place_id AS "placeId", places.name AS "placeName", note,
            claims.status, claims.status_reason AS "statusReason", claims.created_at AS "createdAt"
        FROM claims JOIN places ON places.id = place_id
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'corrections', json_agg(item ORDER BY "createdAt") FROM (
        SELECT id, place_id AS "placeId", (SELECT name FROM places WHERE id = place_id) AS "placeName",
            kind, hours, phone, name, lat, lng, note, status, created_at AS "createdAt"
        FROM corrections
        WHERE user_id = @userID
    ) item

    UNION ALL SELECT 'reports', json_agg(item ORDER BY "createdAt") FROM (
        SELECT id, target_type AS "targetType", target_id AS "targetId", reason, status, created_at AS "createdAt"
        FROM reports
        WHERE reporter_id = @userID
    ) item

    UNION ALL SELECT 'blocks', json_agg(item ORDER BY "createdAt") FROM (
        SELECT coalesce(places.name, display_name) AS name, place_id AS "placeId", blocks.created_at AS "createdAt"
        FROM blocks JOIN users ON users.id = blocked_id LEFT JOIN places ON places.id = place_id
        WHERE blocker_id = @userID
    ) item
) sections (name, content)
