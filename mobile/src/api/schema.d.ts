export interface paths {
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Sign In Code */
        post: operations["send_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Sign In Code */
        post: operations["verify_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Renew Token
         * @description Issue another token for the same session. The previous token stays valid.
         */
        post: operations["renew_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out-others": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Other Devices */
        post: operations["sign_out_other_devices"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Group */
        get: operations["get_group"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/revisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Revisions
         * @description A resource's revision differs from an earlier one whenever its content does.
         */
        get: operations["get_revisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/country": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Country */
        put: operations["set_country"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Transfer Ownership */
        put: operations["transfer_ownership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Leave Group
         * @description The caller stays signed in, as the owner of a new, empty group.
         */
        post: operations["leave_group"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sent Invites */
        get: operations["list_sent_invites"];
        put?: never;
        /** Send Invite */
        post: operations["send_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/invites/{invite_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invite */
        delete: operations["revoke_invite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Received Invites */
        get: operations["list_received_invites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites/{invite_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invite
         * @description A user who has not enrolled accepts with the inviteId of PUT /me.
         */
        post: operations["accept_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites/{invite_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline Invite */
        delete: operations["decline_invite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite/{invite_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Invite Page
         * @description The e-mail links here, because mail clients do not link the app's own URL scheme.
         */
        get: operations["get_invite_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/pairing-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pairing Code */
        post: operations["create_pairing_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pair/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Pairing
         * @description Name the group that a code belongs to, without consuming the code.
         */
        post: operations["preview_pairing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Pair Device
         * @description Sign this device in as the group's senior, and revoke the senior's other devices.
         */
        post: operations["pair_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Pair Signed In Senior
         * @description Pair a senior who signed in by e-mail. The calling device keeps its session.
         */
        post: operations["pair_signed_in_senior"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/senior-device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Senior Device */
        get: operations["get_senior_device"];
        put?: never;
        post?: never;
        /** Unpair Senior Device */
        delete: operations["unpair_senior_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pin-reset/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Pin Reset Code */
        post: operations["send_pin_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pin-reset/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Pin Reset Code */
        post: operations["verify_pin_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        /**
         * Put Profile
         * @description The first call enrols the user.
         */
        put: operations["put_profile"];
        post?: never;
        /**
         * Delete Account
         * @description For an owner who is the only family member, this also deletes the group.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Events */
        get: operations["list_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Event */
        get: operations["get_event"];
        /** Put Event */
        put: operations["put_event"];
        post?: never;
        /** Delete Event */
        delete: operations["delete_event"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notice-cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notice Cards */
        get: operations["list_notice_cards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notice-cards/{notice_card_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notice Card */
        get: operations["get_notice_card"];
        /** Put Notice Card */
        put: operations["put_notice_card"];
        post?: never;
        /** Delete Notice Card */
        delete: operations["delete_notice_card"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Schedules */
        get: operations["list_schedules"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedules/{schedule_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Schedule */
        get: operations["get_schedule"];
        /** Put Schedule */
        put: operations["put_schedule"];
        post?: never;
        /** Delete Schedule */
        delete: operations["delete_schedule"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Routines */
        get: operations["list_routines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routines/{routine_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Routine */
        get: operations["get_routine"];
        /** Put Routine */
        put: operations["put_routine"];
        post?: never;
        /** Delete Routine */
        delete: operations["delete_routine"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routine-completions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Routine Completions */
        get: operations["list_routine_completions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routine-completions/{completion_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Routine Completion */
        put: operations["put_routine_completion"];
        post?: never;
        /** Delete Routine Completion */
        delete: operations["delete_routine_completion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Calls
         * @description List the user's most recent finished calls, newest first. It needs the Share Plan.
         */
        get: operations["list_calls"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Activity
         * @description List the senior's activity and the caller's notifications, newest first.
         */
        get: operations["list_activity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activity/today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Today */
        get: operations["get_today"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follow-ups/{item_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Close Follow Up
         * @description Close an activity item for the caller, if it is open.
         */
        delete: operations["close_follow_up"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notes
         * @description List the notes that have not expired, oldest first.
         */
        get: operations["list_notes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Note */
        get: operations["get_note"];
        /** Put Note */
        put: operations["put_note"];
        post?: never;
        /** Delete Note */
        delete: operations["delete_note"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/replies/{reply_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Reply */
        put: operations["put_reply"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deliveries/{delivery_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Delivery
         * @description Mark stories and notes as delivered. delivery_id only names the write in the outbox.
         */
        put: operations["put_delivery"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/story-receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Story Receipts */
        get: operations["list_story_receipts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Answer 200 when the schema, MEDIA_DIRECTORY and Redis are ready for requests, else 503.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/albums": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Albums */
        get: operations["list_albums"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/albums/{album_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Album */
        get: operations["get_album"];
        /** Put Album */
        put: operations["put_album"];
        post?: never;
        /** Delete Album */
        delete: operations["delete_album"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/albums/{album_id}/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Album Media
         * @description List an album's items in upload order.
         */
        get: operations["list_album_media"];
        put?: never;
        /** Upload Album Media */
        post: operations["upload_album_media"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest/upload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Guest Page */
        get: operations["get_guest_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest/assets/{asset_name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Guest Asset */
        get: operations["get_guest_asset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Guest Link */
        get: operations["get_guest_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Guest Photo */
        post: operations["upload_guest_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Media Item */
        get: operations["get_media_item"];
        put?: never;
        post?: never;
        /** Delete Media Item */
        delete: operations["delete_media_item"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/conversion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Retry Conversion
         * @description Convert a failed video again, from its stored original.
         */
        post: operations["retry_conversion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/{file_name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Rendition
         * @description Serve a signed URL. It takes no token, so that image and video players can load it.
         */
        get: operations["download_rendition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Profile Photo */
        post: operations["upload_profile_photo"];
        /** Delete Profile Photo */
        delete: operations["delete_profile_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/members/{user_id}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Member Photo */
        post: operations["upload_member_photo"];
        /** Delete Member Photo */
        delete: operations["delete_member_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Upload Links */
        get: operations["list_upload_links"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/albums/{album_id}/upload-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Upload Link */
        post: operations["create_upload_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-links/{link_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Upload Link */
        delete: operations["revoke_upload_link"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Guest Photos
         * @description List the photos that wait for the caller's review, in upload order.
         */
        get: operations["list_guest_photos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-photos/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Guest Photos */
        post: operations["accept_guest_photos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-photos/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Guest Photos */
        post: operations["reject_guest_photos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recordings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Recording */
        post: operations["upload_recording"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/inbox": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Inbox */
        get: operations["get_inbox"];
        /** Put Inbox */
        put: operations["put_inbox"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/phone-number": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Assign Phone Number
         * @description Give the group a number of its country, unless it has one.
         */
        post: operations["assign_phone_number"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Messages
         * @description List the messages of accepted senders, newest first.
         */
        get: operations["list_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{message_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Message
         * @description Delete a message and its photos. The senior cannot.
         */
        delete: operations["delete_message"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/read-receipts/{message_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Read Receipt
         * @description Mark a message as read. Only the senior's first receipt has an effect.
         */
        put: operations["put_read_receipt"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/message-senders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Senders
         * @description List the unknown senders, then the named ones, then the blocked ones.
         */
        get: operations["list_senders"];
        /**
         * Put Sender
         * @description Name or block a number. A sender with no name, block or message is removed.
         */
        put: operations["put_sender"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive Message
         * @description Accept a text or photo message from the operator's SMS gateway.
         */
        post: operations["receive_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description List the caller's notifications, newest first.
         */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Redeem Receipt
         * @description Apply the receipt of a new or a restored purchase.
         */
        post: operations["redeem_receipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Group */
        get: operations["export_group"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/export/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Export Link */
        post: operations["create_export_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/export/download": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Export
         * @description Serve an export link to a browser: it takes no bearer token, and a refusal is a page.
         */
        get: operations["download_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group/senior-device/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change Remote Settings
         * @description Queue the fields that the body names for the senior's device.
         *
         *     Those fields leave overriddenValues, and an empty body clears all of it.
         */
        patch: operations["change_remote_settings"];
        trace?: never;
    };
    "/group/senior-device/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Device Report
         * @description Store the state of the senior's device, and return the settings that it has yet to apply.
         */
        put: operations["put_device_report"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/play-logs/{play_log_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Play Log */
        put: operations["put_play_log"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Stats */
        get: operations["get_stats"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/story-reactions/{reaction_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Story Reaction */
        put: operations["put_story_reaction"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Stories */
        get: operations["list_stories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{story_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Story */
        get: operations["get_story"];
        /** Put Story */
        put: operations["put_story"];
        post?: never;
        /** Delete Story */
        delete: operations["delete_story"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weather": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Weather */
        get: operations["get_weather"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Cities */
        get: operations["search_cities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities/nearest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find Nearest City */
        get: operations["find_nearest_city"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * ActivityItemRead
         * @description docs/exchange.md lists the fields that each kind sets.
         */
        ActivityItemRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["ActivityKind"];
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Isopen
             * @description Whether the reader has yet to act on it.
             * @default false
             */
            isOpen: boolean;
            /** Memberid */
            memberId: string | null;
            /** Storyid */
            storyId: string | null;
            /** Noteid */
            noteId: string | null;
            /** Notetext */
            noteText: string | null;
            recording: components["schemas"]["MediaItemRead"] | null;
            /**
             * Count
             * @default 1
             */
            count: number;
            /**
             * Iscompleted
             * @default false
             */
            isCompleted: boolean;
            /**
             * Hasreaction
             * @default false
             */
            hasReaction: boolean;
            call: components["schemas"]["CallRead"] | null;
            notification: components["schemas"]["NotificationRead"] | null;
            routine: components["schemas"]["ActivityRoutineRead"] | null;
            /**
             * Details
             * @default {}
             */
            details: {
                [key: string]: unknown;
            };
        };
        /**
         * ActivityKind
         * @enum {string}
         */
        ActivityKind: "acknowledgement" | "voice" | "call_request" | "story_view" | "call" | "notification" | "settings_change" | "routine_done" | "routine_missed";
        /** ActivityList */
        ActivityList: {
            /** Items */
            items: components["schemas"]["ActivityItemRead"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ActivityRoutineRead */
        ActivityRoutineRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            missReason: components["schemas"]["MissReason"] | null;
        };
        /** AlbumList */
        AlbumList: {
            /** Items */
            items: components["schemas"]["AlbumRead"][];
        };
        /** AlbumRead */
        AlbumRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Title */
            title: string;
            source: components["schemas"]["AlbumSource"];
            /** Externalref */
            externalRef: string | null;
            /** Creatorid */
            creatorId: string | null;
            /** Itemcount */
            itemCount: number;
            cover: components["schemas"]["MediaItemRead"] | null;
        };
        /**
         * AlbumSource
         * @enum {string}
         */
        AlbumSource: "local" | "cloud_a" | "cloud_b" | "group";
        /** AlbumWrite */
        AlbumWrite: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
            /** Title */
            title: string;
            source: components["schemas"]["AlbumSource"];
            /** Externalref */
            externalRef?: string | null;
        };
        /**
         * AttachmentKind
         * @enum {string}
         */
        AttachmentKind: "photo" | "video" | "audio" | "contact" | "calendar" | "document";
        /**
         * CallEndReason
         * @enum {string}
         */
        CallEndReason: "hung_up" | "declined" | "no_answer" | "busy" | "connection_lost" | "callee_microphone_denied" | "callee_microphone_unavailable" | "plan_expired";
        /**
         * CallKind
         * @enum {string}
         */
        CallKind: "voice" | "video" | "guided";
        /** CallList */
        CallList: {
            /** Items */
            items: components["schemas"]["CallRead"][];
        };
        /** CallRead */
        CallRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Roomname */
            roomName: string;
            /**
             * Callerid
             * Format: uuid
             */
            callerId: string;
            /**
             * Calleeid
             * Format: uuid
             */
            calleeId: string;
            kind: components["schemas"]["CallKind"];
            /** Storyid */
            storyId: string | null;
            state: components["schemas"]["CallState"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Answeredat */
            answeredAt: string | null;
            /** Endedat */
            endedAt: string | null;
            endReason: components["schemas"]["CallEndReason"] | null;
        };
        /**
         * CallState
         * @enum {string}
         */
        CallState: "ringing" | "active" | "ended" | "missed" | "declined";
        /** CityList */
        CityList: {
            /** Items */
            items: components["schemas"]["CityRead"][];
        };
        /**
         * CityRead
         * @description region_code is the postal abbreviation of a state or a province.
         */
        CityRead: {
            /** Latitude */
            latitude: number;
            /** Longitude */
            longitude: number;
            /** Name */
            name: string;
            /** Regioncode */
            regionCode: string | null;
            /** Countrycode */
            countryCode: string;
        };
        /** CountryWrite */
        CountryWrite: {
            /** Country */
            country: string;
        };
        /** DailyPlayCountRead */
        DailyPlayCountRead: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Playcount */
            playCount: number;
            /** Seniorplaycount */
            seniorPlayCount: number;
        };
        /**
         * DeliveryWrite
         * @description What the senior's device has downloaded. An id that the group lacks is ignored.
         */
        DeliveryWrite: {
            /**
             * Storyids
             * @default []
             */
            storyIds: string[];
            /**
             * Noteids
             * @default []
             */
            noteIds: string[];
        };
        /** DepartureRequest */
        DepartureRequest: {
            /**
             * Removestories
             * @default false
             */
            removeStories: boolean;
        };
        /**
         * DeviceHealth
         * @enum {string}
         */
        DeviceHealth: "normal" | "low_battery" | "offline";
        /**
         * DeviceReportRead
         * @description pendingSettings is a subset of SettingValues.
         */
        DeviceReportRead: {
            /** Pendingsettings */
            pendingSettings: {
                [key: string]: unknown;
            };
        };
        /** DeviceReportWrite */
        DeviceReportWrite: {
            state: components["schemas"]["DeviceState"];
            settings: components["schemas"]["SettingValues"];
            /**
             * Settingchangetimes
             * @description When each key of settings was changed at the device, since its last report.
             * @default {}
             */
            settingChangeTimes: {
                [key: string]: string;
            };
            /** Socketid */
            socketId: string | null;
            /** Timezone */
            timeZone: string;
            /** Isnewdevice */
            isNewDevice: boolean;
            /** Lasttouchat */
            lastTouchAt?: string | null;
        };
        /** DeviceState */
        DeviceState: {
            /** Batterypercent */
            batteryPercent: number | null;
            /** Ischarging */
            isCharging: boolean;
            /** Ispinned */
            isPinned: boolean;
            /** Missingpermissions */
            missingPermissions: ("microphone" | "camera" | "notifications")[];
            /** Isneweststorydownloaded */
            isNewestStoryDownloaded: boolean | null;
            spokenAnswers?: components["schemas"]["SpokenAnswersState"] | null;
            /**
             * Ishomeapp
             * @description Null on iOS, which has none.
             */
            isHomeApp?: boolean | null;
        };
        /** DeviceStatusRead */
        DeviceStatusRead: {
            /** Batterypercent */
            batteryPercent: number | null;
            /** Ischarging */
            isCharging: boolean;
            /** Ispinned */
            isPinned: boolean;
            /** Missingpermissions */
            missingPermissions: ("microphone" | "camera" | "notifications")[];
            /** Isneweststorydownloaded */
            isNewestStoryDownloaded: boolean | null;
            spokenAnswers: components["schemas"]["SpokenAnswersState"] | null;
            /**
             * Ishomeapp
             * @description Null on iOS, which has none.
             */
            isHomeApp: boolean | null;
            /** Isonline */
            isOnline: boolean;
            /**
             * Lastseenat
             * Format: date-time
             */
            lastSeenAt: string;
            health: components["schemas"]["DeviceHealth"];
        };
        /** ErrorRead */
        ErrorRead: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        } & {
            [key: string]: unknown;
        };
        /** EventList */
        EventList: {
            /** Items */
            items: components["schemas"]["EventRead"][];
        };
        /**
         * EventRead
         * @description start and end are wall-clock times in the group's zone.
         */
        EventRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Title */
            title: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /** Allday */
            allDay: boolean;
            /** Note */
            note: string | null;
            /** Remindermin */
            reminderMin: number | null;
            recurrence: components["schemas"]["Recurrence"] | null;
            /** Weekdays */
            weekdays: number[] | null;
            /** Weekofmonth */
            weekOfMonth: number | null;
            /** Lastdate */
            lastDate: string | null;
            /** Exceptions */
            exceptions: components["schemas"]["OccurrenceException-Output"][];
            /**
             * Groupid
             * Format: uuid
             */
            groupId: string;
        };
        /** EventWrite */
        EventWrite: {
            /** Title */
            title: string;
            /**
             * Start
             * Format: date-time
             * @description Wall-clock time in the group's zone. A time with an offset is converted.
             */
            start: string;
            /**
             * End
             * Format: date-time
             * @description Wall-clock time in the group's zone. A time with an offset is converted.
             */
            end: string;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Note */
            note?: string | null;
            /** Remindermin */
            reminderMin?: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
            recurrence?: components["schemas"]["Recurrence"] | null;
            /**
             * Weekdays
             * @description For weekly and biweekly, whose weeks begin on Monday.
             */
            weekdays?: number[] | null;
            /**
             * Weekofmonth
             * @description For monthly, on the weekday of start. -1 is the last.
             */
            weekOfMonth?: (1 | 2 | 3 | 4 | -1) | null;
            /** Lastdate */
            lastDate?: string | null;
            /**
             * Exceptions
             * @default []
             */
            exceptions: components["schemas"]["OccurrenceException-Input"][];
        };
        /** ExportLinkRead */
        ExportLinkRead: {
            /** Url */
            url: string;
        };
        /** GroupRead */
        GroupRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Senioruserid */
            seniorUserId: string | null;
            plan: components["schemas"]["Plan"];
            planStatus: components["schemas"]["PlanStatus"];
            /** Planexpiresat */
            planExpiresAt: string | null;
            /** Plangraceendsat */
            planGraceEndsAt: string | null;
            /** Phonenumber */
            phoneNumber: string | null;
            /** Country */
            country: string;
            /** Timezone */
            timeZone: string;
            /** Members */
            members: components["schemas"]["MemberRead"][];
        };
        /**
         * GuestLinkRead
         * @description All that a guest learns about the group.
         */
        GuestLinkRead: {
            /** Albumtitle */
            albumTitle: string;
            /** Reviewername */
            reviewerName: string | null;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Maxphotobytesize */
            maxPhotoByteSize: number;
        };
        /** GuestPhotoList */
        GuestPhotoList: {
            /** Items */
            items: components["schemas"]["GuestPhotoRead"][];
        };
        /**
         * GuestPhotoRead
         * @description albumId is the album that the photo joins when it is accepted.
         */
        GuestPhotoRead: {
            /**
             * Albumid
             * Format: uuid
             */
            albumId: string;
            /** Albumtitle */
            albumTitle: string;
            /** Guestname */
            guestName: string | null;
            mediaItem: components["schemas"]["MediaItemRead"];
        };
        /** ImageRead */
        ImageRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayurl */
            displayUrl: string;
            /** Thumbnailurl */
            thumbnailUrl: string;
        };
        /** InboxRead */
        InboxRead: {
            /** Acceptsnamedsendersonly */
            acceptsNamedSendersOnly: boolean;
            /** Phonenumber */
            phoneNumber: string | null;
            /** Displaynumber */
            displayNumber: string | null;
            /** Iscountrysupported */
            isCountrySupported: boolean;
            /** Numberreleaseat */
            numberReleaseAt: string | null;
        };
        /** InboxWrite */
        InboxWrite: {
            /** Acceptsnamedsendersonly */
            acceptsNamedSendersOnly: boolean;
        };
        /** InviteRequest */
        InviteRequest: {
            /** Email */
            email: string;
            language?: components["schemas"]["Language"] | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "fr";
        /** MediaItemList */
        MediaItemList: {
            /** Items */
            items: components["schemas"]["MediaItemRead"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * MediaItemRead
         * @description The URLs are null unless uploadState is done.
         */
        MediaItemRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Albumid */
            albumId: string | null;
            /** Uploaderid */
            uploaderId: string | null;
            kind: components["schemas"]["MediaKind"];
            /** Width */
            width: number | null;
            /** Height */
            height: number | null;
            /** Takenat */
            takenAt: string | null;
            /** Durationms */
            durationMs: number | null;
            uploadState: components["schemas"]["UploadState"];
            /** Failurecode */
            failureCode: string | null;
            /** Displaybytesize */
            displayByteSize: number | null;
            /** Placeholdercolor */
            placeholderColor: string | null;
            /** Displayurl */
            displayUrl: string | null;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
            /** Posterurl */
            posterUrl: string | null;
        };
        /**
         * MediaKind
         * @enum {string}
         */
        MediaKind: "photo" | "video" | "audio";
        /** MemberRead */
        MemberRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string | null;
            /** Displayname */
            displayName: string | null;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"] | null;
            /** Groupid */
            groupId: string | null;
            relationship: components["schemas"]["Relationship"] | null;
            /** Timezone */
            timeZone: string | null;
            photo: components["schemas"]["ImageRead"] | null;
            /** Ispaired */
            isPaired: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Pairedat */
            pairedAt: string | null;
            /** Isawaitingdevice */
            isAwaitingDevice: boolean;
        };
        /**
         * MessageList
         * @description unreadCount covers all pages.
         */
        MessageList: {
            /** Items */
            items: components["schemas"]["MessageRead"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * MessageRead
         * @description rejectedPhotoCount counts every attachment that was left out.
         *
         *     rejectedAttachmentKinds has an entry for each of those whose kind is known.
         */
        MessageRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            sender: components["schemas"]["SenderRead"];
            /** Body */
            body: string;
            /** Photos */
            photos: components["schemas"]["MediaItemRead"][];
            /** Rejectedphotocount */
            rejectedPhotoCount: number;
            /** Rejectedattachmentkinds */
            rejectedAttachmentKinds: components["schemas"]["AttachmentKind"][];
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Readat */
            readAt: string | null;
            /** Fromnumber */
            readonly fromNumber: string;
            /** Mediaurls */
            readonly mediaUrls: string[];
        };
        /**
         * MissReason
         * @enum {string}
         */
        MissReason: "no_answer" | "device_offline";
        /** NoteList */
        NoteList: {
            /** Items */
            items: components["schemas"]["NoteRead"][];
        };
        /**
         * NoteRead
         * @description An edit of text or recordingId sets sentAt, and clears deliveredAt and seenAt.
         */
        NoteRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Text */
            text: string;
            /** Recordingid */
            recordingId: string | null;
            recording: components["schemas"]["MediaItemRead"] | null;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Deliveredat */
            deliveredAt: string | null;
            /** Seenat */
            seenAt: string | null;
        };
        /**
         * NoteWrite
         * @description A note needs text, a recording or both.
         */
        NoteWrite: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
            /**
             * Text
             * @default
             */
            text: string;
            /** Recordingid */
            recordingId?: string | null;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** NoticeCardList */
        NoticeCardList: {
            /** Items */
            items: components["schemas"]["NoticeCardRead"][];
        };
        /** NoticeCardRead */
        NoticeCardRead: {
            /** Label */
            label: string;
            /** Value */
            value: string;
            /** Order */
            order: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Groupid
             * Format: uuid
             */
            groupId: string;
        };
        /** NoticeCardWrite */
        NoticeCardWrite: {
            /** Label */
            label: string;
            /** Value */
            value: string;
            /** Order */
            order: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
        };
        /**
         * NotificationKind
         * @description Selects a notification's icon, and the screen that it opens.
         * @enum {string}
         */
        NotificationKind: "story" | "reaction" | "guest_photos" | "device_alert" | "device_recovery" | "voice_reply" | "call_request" | "routine_missed" | "routine_done";
        /** NotificationList */
        NotificationList: {
            /** Items */
            items: components["schemas"]["NotificationRead"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** NotificationRead */
        NotificationRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Storyid */
            storyId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * OccurrenceException
         * @description Replaces the occurrence that the series has on date, or cancels it when override is null.
         */
        "OccurrenceException-Input": {
            /**
             * Date
             * Format: date
             */
            date: string;
            override?: components["schemas"]["OccurrenceOverride-Input"] | null;
        };
        /**
         * OccurrenceException
         * @description Replaces the occurrence that the series has on date, or cancels it when override is null.
         */
        "OccurrenceException-Output": {
            /**
             * Date
             * Format: date
             */
            date: string;
            override: components["schemas"]["OccurrenceOverride-Output"] | null;
        };
        /** OccurrenceOverride */
        "OccurrenceOverride-Input": {
            /** Title */
            title: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Note */
            note?: string | null;
            /** Remindermin */
            reminderMin?: number | null;
        };
        /** OccurrenceOverride */
        "OccurrenceOverride-Output": {
            /** Title */
            title: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Note */
            note: string | null;
            /** Remindermin */
            reminderMin: number | null;
        };
        /** OwnerWrite */
        OwnerWrite: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** PairRequest */
        PairRequest: {
            /** Code */
            code: string;
            /** Devicekey */
            deviceKey?: string | null;
            /** Timezone */
            timeZone: string;
        };
        /** PairingCodeRead */
        PairingCodeRead: {
            /** Code */
            code: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** PairingCodeRequest */
        PairingCodeRequest: {
            /** Displayname */
            displayName: string;
            language: components["schemas"]["Language"];
        };
        /** PairingPreviewRead */
        PairingPreviewRead: {
            /** Ownername */
            ownerName: string;
            /** Seniorname */
            seniorName: string;
        };
        /** PairingPreviewRequest */
        PairingPreviewRequest: {
            /** Code */
            code: string;
            /** Devicekey */
            deviceKey?: string | null;
            /** Expectedgroupid */
            expectedGroupId?: string | null;
        };
        /** PinResetRequest */
        PinResetRequest: {
            /** Code */
            code: string;
        };
        /**
         * Plan
         * @enum {string}
         */
        Plan: "none" | "share" | "share_messaging";
        /**
         * PlanStatus
         * @enum {string}
         */
        PlanStatus: "none" | "active" | "grace" | "expired";
        /** PlayLogRead */
        PlayLogRead: {
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Secondswatched */
            secondsWatched: number;
            trigger: components["schemas"]["PlayTrigger"];
            /**
             * Iscompleted
             * @description Whether the last slide was reached.
             * @default false
             */
            isCompleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Deviceuserid */
            deviceUserId: string | null;
        };
        /** PlayLogWrite */
        PlayLogWrite: {
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Secondswatched */
            secondsWatched: number;
            trigger: components["schemas"]["PlayTrigger"];
            /**
             * Iscompleted
             * @description Whether the last slide was reached.
             * @default false
             */
            isCompleted: boolean;
        };
        /**
         * PlayTrigger
         * @enum {string}
         */
        PlayTrigger: "featured" | "schedule" | "guided" | "manual" | "arrival";
        /** ProfileWrite */
        ProfileWrite: {
            /** Displayname */
            displayName: string;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"];
            /** Timezone */
            timeZone: string;
            /** Country */
            country: string;
            relationship?: components["schemas"]["Relationship"] | null;
            /** Inviteid */
            inviteId?: string | null;
        };
        /** PurchaseRequest */
        PurchaseRequest: {
            /** Receipt */
            receipt: string;
        };
        /**
         * QuietHours
         * @description A PATCH can name one time only, and the other then keeps its value.
         */
        "QuietHours-Input": {
            /**
             * Start
             * @default 22:00
             */
            start: string;
            /**
             * End
             * @default 07:00
             */
            end: string;
        };
        /**
         * QuietHours
         * @description A PATCH can name one time only, and the other then keeps its value.
         */
        "QuietHours-Output": {
            /**
             * Start
             * @default 22:00
             */
            start: string;
            /**
             * End
             * @default 07:00
             */
            end: string;
        };
        /**
         * ReadReceiptWrite
         * @description updatedAt is when the message was opened.
         */
        ReadReceiptWrite: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** ReceivedInviteList */
        ReceivedInviteList: {
            /** Items */
            items: components["schemas"]["ReceivedInviteRead"][];
        };
        /**
         * ReceivedInviteRead
         * @description It names nobody but the owner, because a mistyped address reaches a stranger.
         */
        ReceivedInviteRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ownername */
            ownerName: string;
            /** Owneremail */
            ownerEmail: string | null;
        };
        /**
         * Recurrence
         * @enum {string}
         */
        Recurrence: "daily" | "weekly" | "biweekly" | "monthly" | "yearly";
        /**
         * Relationship
         * @description What a member is to the senior. An enum, so that the app can translate it.
         * @enum {string}
         */
        Relationship: "daughter" | "son" | "granddaughter" | "grandson" | "wife" | "husband" | "partner" | "sister" | "brother" | "niece" | "nephew" | "daughter_in_law" | "son_in_law" | "female_friend" | "male_friend" | "caregiver";
        /**
         * RemoteSettingsRead
         * @description overriddenValues has the family's changes that later changes at the device replaced.
         */
        RemoteSettingsRead: {
            values: components["schemas"]["SettingValuesRead"];
            /** Overriddenvalues */
            overriddenValues: {
                [key: string]: unknown;
            };
            /** Ispending */
            isPending: boolean;
            /** Appliedat */
            appliedAt: string | null;
        };
        /**
         * ReplyKind
         * @enum {string}
         */
        ReplyKind: "acknowledgement" | "voice" | "call_request";
        /**
         * ReplyRead
         * @description recipientId is null for a reply to the whole family.
         */
        ReplyRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["ReplyKind"];
            /** Storyid */
            storyId: string | null;
            /** Noteid */
            noteId: string | null;
            /** Recipientid */
            recipientId: string | null;
            /** Recordingid */
            recordingId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ReplyWrite */
        ReplyWrite: {
            kind: components["schemas"]["ReplyKind"];
            /** Storyid */
            storyId?: string | null;
            /** Noteid */
            noteId?: string | null;
            /**
             * Noteversion
             * @description The version that was shown. A note edited since then stays unseen.
             */
            noteVersion?: number | null;
            /**
             * Recipientid
             * @description Defaults to the author of the story or note, or else the whole family.
             */
            recipientId?: string | null;
            /** Recordingid */
            recordingId?: string | null;
            /**
             * Createdat
             * @description Defaults to the time of the request.
             */
            createdAt?: string | null;
        };
        /** ReviewRequest */
        ReviewRequest: {
            /** Mediaids */
            mediaIds: string[];
        };
        /** RevisionsRead */
        RevisionsRead: {
            /**
             * Revisions
             * @description By resource name. A resource that has never changed is absent.
             */
            revisions: {
                [key: string]: number;
            };
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "senior" | "family";
        /** RoutineCompletionList */
        RoutineCompletionList: {
            /** Items */
            items: components["schemas"]["RoutineCompletionRead"][];
        };
        /** RoutineCompletionRead */
        RoutineCompletionRead: {
            /**
             * Routineid
             * Format: uuid
             */
            routineId: string;
            /**
             * Date
             * Format: date
             * @description The date of the occurrence, in the group's time zone.
             */
            date: string;
            /**
             * Completedat
             * Format: date-time
             */
            completedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Memberid
             * @description Who marked it done; null for a deleted account.
             */
            memberId: string | null;
        };
        /** RoutineCompletionWrite */
        RoutineCompletionWrite: {
            /**
             * Routineid
             * Format: uuid
             */
            routineId: string;
            /**
             * Date
             * Format: date
             * @description The date of the occurrence, in the group's time zone.
             */
            date: string;
            /**
             * Completedat
             * Format: date-time
             */
            completedAt: string;
        };
        /** RoutineList */
        RoutineList: {
            /** Items */
            items: components["schemas"]["RoutineRead"][];
        };
        /** RoutineRead */
        RoutineRead: {
            /** Title */
            title: string;
            /** Note */
            note: string | null;
            /** Timeofday */
            timeOfDay: string;
            /** Days */
            days: number[];
            /**
             * Enabled
             * @default true
             */
            enabled: boolean;
            /**
             * Alertswhenmissed
             * @default true
             */
            alertsWhenMissed: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Activesince
             * Format: date-time
             * @description An earlier occurrence is not prompted.
             */
            activeSince: string;
        };
        /** RoutineWrite */
        RoutineWrite: {
            /** Title */
            title: string;
            /** Note */
            note?: string | null;
            /** Timeofday */
            timeOfDay: string;
            /** Days */
            days: number[];
            /**
             * Enabled
             * @default true
             */
            enabled: boolean;
            /**
             * Alertswhenmissed
             * @default true
             */
            alertsWhenMissed: boolean;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
        };
        /** ScheduleList */
        ScheduleList: {
            /** Items */
            items: components["schemas"]["ScheduleRead"][];
        };
        /** ScheduleRead */
        ScheduleRead: {
            /**
             * Storyid
             * @description Null plays whatever is new.
             */
            storyId: string | null;
            /** Timeofday */
            timeOfDay: string;
            /** Days */
            days: number[];
            /**
             * Enabled
             * @default true
             */
            enabled: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** ScheduleWrite */
        ScheduleWrite: {
            /**
             * Storyid
             * @description Null plays whatever is new.
             */
            storyId: string | null;
            /** Timeofday */
            timeOfDay: string;
            /** Days */
            days: number[];
            /**
             * Enabled
             * @default true
             */
            enabled: boolean;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
        };
        /** SenderList */
        SenderList: {
            /** Items */
            items: components["schemas"]["SenderSummary"][];
        };
        /** SenderRead */
        SenderRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /** Phonenumber */
            phoneNumber: string;
            /** Displaynumber */
            displayNumber: string;
            /** Name */
            name: string | null;
            /** Isblocked */
            isBlocked: boolean;
        };
        /**
         * SenderSummary
         * @description latestExcerpt is null without a message, and empty for a message without text.
         */
        SenderSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /** Phonenumber */
            phoneNumber: string;
            /** Displaynumber */
            displayNumber: string;
            /** Name */
            name: string | null;
            /** Isblocked */
            isBlocked: boolean;
            /** Latestexcerpt */
            latestExcerpt: string | null;
        };
        /**
         * SenderWrite
         * @description phoneNumber is in any usual notation. An empty name makes the sender unknown.
         *
         *     An omitted name or isBlocked keeps its stored value.
         */
        SenderWrite: {
            /** Phonenumber */
            phoneNumber: string;
            /**
             * Name
             * @default
             */
            name: string;
            /**
             * Isblocked
             * @default false
             */
            isBlocked: boolean;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
        };
        /**
         * SeniorDeviceRead
         * @description Both are null before any report. status is also null while no paired device has reported.
         */
        SeniorDeviceRead: {
            status: components["schemas"]["DeviceStatusRead"] | null;
            settings: components["schemas"]["RemoteSettingsRead"] | null;
        };
        /** SentInviteList */
        SentInviteList: {
            /** Items */
            items: components["schemas"]["SentInviteRead"][];
        };
        /** SentInviteRead */
        SentInviteRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Isexpired */
            isExpired: boolean;
            /**
             * Isinviteesenior
             * @default false
             */
            isInviteeSenior: boolean;
        };
        /** SessionRead */
        SessionRead: {
            /** Token */
            token: string;
            user: components["schemas"]["UserRead"];
        };
        /**
         * SettingValues
         * @description The settings that the family can change remotely, with the app's defaults.
         *
         *     The PIN, pinned mode and auto-answer are absent by design: they change only at the device.
         */
        SettingValues: {
            /** @default en */
            language: components["schemas"]["Language"];
            /**
             * Fontscale
             * @default 100
             */
            fontScale: number;
            /**
             * Simplemode
             * @default false
             */
            simpleMode: boolean;
            /**
             * Showsphotoframe
             * @default false
             */
            showsPhotoFrame: boolean;
            /**
             * Theme
             * @default system
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /**
             * Autoreturnsec
             * @default 90
             */
            autoReturnSec: number;
            weatherLocation?: components["schemas"]["WeatherLocationSetting"] | null;
            quietHours?: components["schemas"]["QuietHours-Input"] | null;
            /**
             * Announcesarrivals
             * @default true
             */
            announcesArrivals: boolean;
        };
        /**
         * SettingValuesRead
         * @description The reported settings with the pending changes applied.
         */
        SettingValuesRead: {
            /** @default en */
            language: components["schemas"]["Language"];
            /**
             * Fontscale
             * @default 100
             */
            fontScale: number;
            /**
             * Simplemode
             * @default false
             */
            simpleMode: boolean;
            /**
             * Showsphotoframe
             * @default false
             */
            showsPhotoFrame: boolean;
            /**
             * Theme
             * @default system
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /**
             * Autoreturnsec
             * @default 90
             */
            autoReturnSec: number;
            weatherLocation: components["schemas"]["WeatherLocationSetting"] | null;
            quietHours: components["schemas"]["QuietHours-Output"] | null;
            /**
             * Announcesarrivals
             * @default true
             */
            announcesArrivals: boolean;
        };
        /** SignInCodeRequest */
        SignInCodeRequest: {
            /** Email */
            email: string;
            language?: components["schemas"]["Language"] | null;
        };
        /** SlideRead */
        SlideRead: {
            /**
             * Mediaitemid
             * Format: uuid
             */
            mediaItemId: string;
            /** Caption */
            caption: string;
            /** Recordingid */
            recordingId: string | null;
            recording: components["schemas"]["MediaItemRead"] | null;
            mediaItem: components["schemas"]["MediaItemRead"];
        };
        /** SlideWrite */
        SlideWrite: {
            /**
             * Mediaitemid
             * Format: uuid
             */
            mediaItemId: string;
            /**
             * Caption
             * @default
             */
            caption: string;
            /** Recordingid */
            recordingId?: string | null;
        };
        /**
         * SpokenAnswersState
         * @enum {string}
         */
        SpokenAnswersState: "working" | "untried" | "not_working" | "off";
        /**
         * StatsRead
         * @description dailyPlayCounts ends with today, in the group's time zone.
         *
         *     Each playCount includes its seniorPlayCount.
         */
        StatsRead: {
            /** Dailyplaycounts */
            dailyPlayCounts: components["schemas"]["DailyPlayCountRead"][];
            /** Topstories */
            topStories: components["schemas"]["TopStoryRead"][];
        };
        /** StoryList */
        StoryList: {
            /** Items */
            items: components["schemas"]["StorySummary"][];
        };
        /**
         * StoryMode
         * @enum {string}
         */
        StoryMode: "album" | "photo";
        /** StoryReactionRead */
        StoryReactionRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** StoryReactionWrite */
        StoryReactionWrite: {
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /**
             * Createdat
             * @description Defaults to the time of the request.
             */
            createdAt?: string | null;
        };
        /** StoryRead */
        StoryRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Albumid
             * Format: uuid
             */
            albumId: string;
            /** Authorid */
            authorId: string | null;
            /** Authorname */
            authorName: string;
            /** Title */
            title: string;
            mode: components["schemas"]["StoryMode"];
            /** Featured */
            featured: boolean;
            /**
             * Publishedat
             * @description When it could first be played.
             */
            publishedAt: string | null;
            /** Slidecount */
            slideCount: number;
            /** Contentversion */
            contentVersion: string;
            cover: components["schemas"]["MediaItemRead"] | null;
            /** Reactionuserids */
            reactionUserIds: string[];
            /** Narration */
            narration: string;
            /** Recordingid */
            recordingId: string | null;
            recording: components["schemas"]["MediaItemRead"] | null;
            /** Slides */
            slides: components["schemas"]["SlideRead"][];
        };
        /** StoryReceiptList */
        StoryReceiptList: {
            /** Items */
            items: components["schemas"]["StoryReceiptRead"][];
        };
        /**
         * StoryReceiptRead
         * @description id is the story's. seenAt and lastSeenAt are null until the senior has seen it.
         */
        StoryReceiptRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Deliveredat
             * Format: date-time
             */
            deliveredAt: string;
            /** Seenat */
            seenAt: string | null;
            /** Lastseenat */
            lastSeenAt: string | null;
        };
        /**
         * StorySummary
         * @description contentVersion changes whenever the full story does, apart from its URLs and reactions.
         */
        StorySummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Albumid
             * Format: uuid
             */
            albumId: string;
            /** Authorid */
            authorId: string | null;
            /** Authorname */
            authorName: string;
            /** Title */
            title: string;
            mode: components["schemas"]["StoryMode"];
            /** Featured */
            featured: boolean;
            /**
             * Publishedat
             * @description When it could first be played.
             */
            publishedAt: string | null;
            /** Slidecount */
            slideCount: number;
            /** Contentversion */
            contentVersion: string;
            cover: components["schemas"]["MediaItemRead"] | null;
            /** Reactionuserids */
            reactionUserIds: string[];
        };
        /** StoryWrite */
        StoryWrite: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Baseversion
             * @description The version that the client last saw, or 0 for a row that it creates.
             */
            baseVersion?: number | null;
            /**
             * Albumid
             * Format: uuid
             */
            albumId: string;
            /** Title */
            title: string;
            mode: components["schemas"]["StoryMode"];
            /**
             * Narration
             * @default
             */
            narration: string;
            /**
             * Featured
             * @default true
             */
            featured: boolean;
            /** Recordingid */
            recordingId?: string | null;
            /** Slides */
            slides: components["schemas"]["SlideWrite"][];
        };
        /** TodayRead */
        TodayRead: {
            /** Lasttouchat */
            lastTouchAt: string | null;
            /** @description Null without a reporting device. */
            deviceHealth: components["schemas"]["DeviceHealth"] | null;
            /**
             * Openitems
             * @description The reader's, of any date.
             */
            openItems: components["schemas"]["ActivityItemRead"][];
            /**
             * Items
             * @description Today's, without notifications.
             */
            items: components["schemas"]["ActivityItemRead"][];
            /**
             * Attentioncount
             * @description The open items, plus 1 for device trouble.
             */
            attentionCount: number;
        };
        /** TokenRead */
        TokenRead: {
            /** Token */
            token: string;
        };
        /** TopStoryRead */
        TopStoryRead: {
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /** Title */
            title: string;
            /** Authorname */
            authorName: string;
            /** Playcount */
            playCount: number;
            /** Seniorplaycount */
            seniorPlayCount: number;
            cover: components["schemas"]["MediaItemRead"] | null;
        };
        /** UploadLinkList */
        UploadLinkList: {
            /** Items */
            items: components["schemas"]["UploadLinkRead"][];
        };
        /** UploadLinkRead */
        UploadLinkRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Albumid
             * Format: uuid
             */
            albumId: string;
            /** Creatorid */
            creatorId: string | null;
            /** Url */
            url: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Photocount */
            photoCount: number;
            /** Maxphotocount */
            maxPhotoCount: number;
            /** Isfull */
            isFull: boolean;
        };
        /**
         * UploadState
         * @description Only a video is ever UPLOADING, while it converts, or FAILED.
         * @enum {string}
         */
        UploadState: "uploading" | "done" | "failed";
        /** UserRead */
        UserRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string | null;
            /** Displayname */
            displayName: string | null;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"] | null;
            /** Groupid */
            groupId: string | null;
            relationship: components["schemas"]["Relationship"] | null;
            /** Timezone */
            timeZone: string | null;
            photo: components["schemas"]["ImageRead"] | null;
            /** Ispaired */
            isPaired: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** VerifyCodeRequest */
        VerifyCodeRequest: {
            /** Code */
            code: string;
            /** Devicekey */
            deviceKey?: string | null;
            /** Email */
            email: string;
        };
        /** WeatherLocationSetting */
        WeatherLocationSetting: {
            /** Name */
            name: string | null;
            /** Latitude */
            latitude: number;
            /** Longitude */
            longitude: number;
        };
        /**
         * WeatherRead
         * @description current is null when the server has no WEATHER_API_URL.
         */
        WeatherRead: {
            current: components["schemas"]["WeatherReading"] | null;
        };
        /** WeatherReading */
        WeatherReading: {
            /** Tempc */
            tempC: number;
            /** Code */
            code: number;
            /** Isday */
            isDay: boolean;
            /**
             * Fetchedat
             * Format: date-time
             */
            fetchedAt: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    send_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    verify_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    renew_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    sign_out_other_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_group: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_revisions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevisionsRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    set_country: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CountryWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    transfer_ownership: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnerWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    leave_group: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DepartureRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_sent_invites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SentInviteList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    send_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SentInviteRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    revoke_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_received_invites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInviteList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    accept_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    decline_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_invite_page: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path: {
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    create_pairing_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairingCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingCodeRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    preview_pairing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairingPreviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingPreviewRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    pair_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    pair_signed_in_senior: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_senior_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeniorDeviceRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    unpair_senior_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    send_pin_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    verify_pin_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: {
                removeStories?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_events: {
        parameters: {
            query?: {
                /** @description Limits the list to this row, if it has it. */
                id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_event: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_event: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_notice_cards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeCardList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_notice_card: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_card_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeCardRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_notice_card: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                notice_card_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticeCardWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeCardRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_notice_card: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                notice_card_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_schedules: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                schedule_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_schedule: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                schedule_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_schedule: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                schedule_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_routines: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutineList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_routine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                routine_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutineRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_routine: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                routine_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoutineWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutineRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_routine: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                routine_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_routine_completions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutineCompletionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_routine_completion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoutineCompletionWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutineCompletionRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_routine_completion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                completion_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_calls: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_activity: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_today: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TodayRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    close_follow_up: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_notes: {
        parameters: {
            query?: {
                /** @description Adds the caller's latest notes that expired unseen. */
                includeExpiredUnseen?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_note: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_note: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_reply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reply_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplyWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReplyRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_delivery: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                delivery_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeliveryWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_story_receipts: {
        parameters: {
            query?: {
                /** @description Limits the list to this row, if it has it. */
                id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryReceiptList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_albums: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_album: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_album: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlbumWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlbumRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_album: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
                /** @description The itemCount that the client last saw. */
                baseItemCount?: number | null;
            };
            header?: never;
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_album_media: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaItemList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    upload_album_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: binary */
                    file: string;
                    /** @description Replaces the file part's filename. */
                    fileName?: string;
                    /** Batchid */
                    batchId?: string | null;
                    /**
                     * Batchindex
                     * @default 0
                     */
                    batchIndex?: number;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaItemRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_guest_page: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: {
                "accept-language"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_guest_asset: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                asset_name: "logo.svg" | "page.css" | "page.js" | "requests.js" | "theme.css" | "view.js";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_guest_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestLinkRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    upload_guest_photo: {
        parameters: {
            query?: {
                guestName?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: binary */
                    file: string;
                    /** @description Replaces the file part's filename. */
                    fileName?: string;
                    /** Batchid */
                    batchId?: string | null;
                    /**
                     * Batchindex
                     * @default 0
                     */
                    batchIndex?: number;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_media_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaItemRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_media_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    retry_conversion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaItemRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    download_rendition: {
        parameters: {
            query?: {
                expires?: number;
                signature?: string;
            };
            header?: never;
            path: {
                media_id: string;
                file_name: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    upload_profile_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: binary */
                    file: string;
                    /** @description Replaces the file part's filename. */
                    fileName?: string;
                    /** Batchid */
                    batchId?: string | null;
                    /**
                     * Batchindex
                     * @default 0
                     */
                    batchIndex?: number;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImageRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_profile_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    upload_member_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: binary */
                    file: string;
                    /** @description Replaces the file part's filename. */
                    fileName?: string;
                    /** Batchid */
                    batchId?: string | null;
                    /**
                     * Batchindex
                     * @default 0
                     */
                    batchIndex?: number;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImageRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_member_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_upload_links: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadLinkList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    create_upload_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                album_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadLinkRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    revoke_upload_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                link_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_guest_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestPhotoList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    accept_guest_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    reject_guest_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    upload_recording: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: binary */
                    file: string;
                    /** @description Replaces the file part's filename. */
                    fileName?: string;
                    /** Batchid */
                    batchId?: string | null;
                    /**
                     * Batchindex
                     * @default 0
                     */
                    batchIndex?: number;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaItemRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_inbox: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_inbox: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InboxWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    assign_phone_number: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_messages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_read_receipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadReceiptWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_senders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SenderList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_sender: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SenderWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    receive_message: {
        parameters: {
            query?: never;
            header: {
                "Veranda-Timestamp": number;
                "Veranda-Signature": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Id */
                    id: string;
                    /** Fromnumber */
                    fromNumber: string;
                    /** Tonumber */
                    toNumber: string;
                    /** Body */
                    body?: string | null;
                    /** Photos */
                    photos?: string[];
                };
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    redeem_receipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    export_group: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    create_export_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExportLinkRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    download_export: {
        parameters: {
            query?: {
                token?: string;
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    change_remote_settings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SettingValues"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeniorDeviceRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_device_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceReportWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceReportRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_play_log: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                play_log_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlayLogWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlayLogRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_stats: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StatsRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_story_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reaction_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryReactionWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryReactionRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    list_stories: {
        parameters: {
            query?: {
                /** @description Limits the list to this row, if it has it. */
                id?: string | null;
                /** @description Limits the list to the stories that show this item. */
                mediaItemId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    put_story: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    delete_story: {
        parameters: {
            query?: {
                /** @description The version that the client last saw, or 0 for a row that it creates. */
                baseVersion?: number | null;
            };
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    get_weather: {
        parameters: {
            query: {
                latitude: number;
                longitude: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeatherRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    search_cities: {
        parameters: {
            query: {
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CityList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
    find_nearest_city: {
        parameters: {
            query: {
                latitude: number;
                longitude: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CityRead"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorRead"];
                };
            };
        };
    };
}
