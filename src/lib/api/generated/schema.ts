// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a sign-in code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        /** @enum {string} */
                        intent: "sign_in" | "sign_up";
                    };
                };
            };
            responses: {
                /** @description Success */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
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
        /** Exchange a sign-in code for a session */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for a new token pair */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        refreshToken: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            accessToken: string;
                            refreshToken: string;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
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
        /** End the current session */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply queued writes and report which entities have changes */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        writes: {
                            entity: string;
                            /** @description A record as GET /{entity} returns it */
                            record?: unknown;
                        }[];
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description One result for each write, in request order */
                            results: {
                                id: string | null;
                                /** @enum {string} */
                                status: "applied" | "stale" | "rejected";
                                error?: components["schemas"]["WriteError"];
                            }[];
                            cursors: {
                                [key: string]: number;
                            };
                            serverTime: string;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the profiles that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Profile"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/goals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the goals that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Goal"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chapters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the chapters that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Chapter"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the food-items that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["FoodItem"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recipes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the recipes that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Recipe"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-meals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the saved-meals that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["SavedMeal"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meal-plan-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the meal-plan-entries that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["MealPlanEntry"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/grocery-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the grocery-items that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["GroceryItem"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/food-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the food-entries that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["FoodEntry"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/intakes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the intakes that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Intake"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dose-logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the dose-logs that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["DoseLog"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/metrics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the metrics that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Metric"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exercises": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the exercises that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["CustomExercise"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workout-plan-days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the workout-plan-days that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["WorkoutPlanDay"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workout-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the workout-sessions that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["WorkoutSession"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/set-logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the set-logs that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["SetLog"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat-messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the chat-messages that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["ChatMessage"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the proposals that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            records: components["schemas"]["Proposal"][];
                            cursor: number;
                            hasMore: boolean;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/daily-scores": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compute the scores of each date in an inclusive range */
        get: {
            parameters: {
                query: {
                    from: string;
                    to: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            dailyScores: components["schemas"]["DailyScore"][];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/foods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the food table */
        get: {
            parameters: {
                query: {
                    q: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            foods: components["schemas"]["Food"][];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/foods/common": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the foods that the phone caches; null if its version is current */
        get: {
            parameters: {
                query?: {
                    version?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            version: string;
                            foods: components["schemas"]["CommonFood"][] | null;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/foods/barcode/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find a food by its EAN or UPC code */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    code: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Food"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/foods/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one food of the food table */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Food"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a photo or an audio clip */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Media"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download one of the member's own files */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                        "audio/*": string;
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/draft-goal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft a plan from a goal in plain words, or refine the current draft */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        text: string;
                        /** Format: date */
                        localDate: string;
                        member: {
                            /** @enum {string} */
                            sex: "female" | "male" | "other";
                            ageYears: number;
                            heightCm: number;
                            weightKg: number;
                            /** @enum {string} */
                            activityLevel: "sedentary" | "light" | "moderate" | "high";
                            isPregnantOrBreastfeeding: boolean;
                            /** @enum {string} */
                            units: "metric" | "imperial";
                        };
                        currentIntent?: {
                            /** @enum {string} */
                            type: "lose_fat" | "build_muscle" | "recomp" | "strength" | "endurance" | "fitness";
                            targetWeightKg: number | null;
                            /** Format: date */
                            targetDate: string | null;
                            strengthDaysPerWeek: number | null;
                            cardioDaysPerWeek: number | null;
                            /** @enum {string|null} */
                            cardioActivity: "run" | "ride" | "walk" | null;
                            targetKcal: number | null;
                            proteinG: number | null;
                            fatG: number | null;
                        } | null;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            intent: {
                                /** @enum {string} */
                                type: "lose_fat" | "build_muscle" | "recomp" | "strength" | "endurance" | "fitness";
                                targetWeightKg: number | null;
                                /** Format: date */
                                targetDate: string | null;
                                strengthDaysPerWeek: number | null;
                                cardioDaysPerWeek: number | null;
                                /** @enum {string|null} */
                                cardioActivity: "run" | "ride" | "walk" | null;
                                targetKcal: number | null;
                                proteinG: number | null;
                                fatG: number | null;
                            };
                            draft: {
                                goal: {
                                    /** @enum {string} */
                                    type: "lose_fat" | "build_muscle" | "recomp" | "strength" | "endurance" | "fitness";
                                    targetKcal: number;
                                    proteinG: number;
                                    carbG: number;
                                    fatG: number;
                                    /** Format: date */
                                    startDate: string;
                                    /** Format: date */
                                    endDate: string;
                                    strengthDaysPerWeek: number;
                                    cardioDaysPerWeek: number;
                                    /**
                                     * @default run
                                     * @enum {string}
                                     */
                                    cardioActivity: "run" | "ride" | "walk";
                                    /** @default null */
                                    targetWeightKg: number | null;
                                    /**
                                     * Format: date
                                     * @default null
                                     */
                                    eventDate: string | null;
                                };
                                chapters: {
                                    index: number;
                                    title: string;
                                    /** Format: date */
                                    startDate: string;
                                    /** Format: date */
                                    endDate: string;
                                    focus: string;
                                }[];
                                notes: string[];
                            };
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/draft-food": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft a meal from text, a photo or the frames of a video scan */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        text?: string;
                        mediaIds?: string[];
                        /** Format: date */
                        localDate: string;
                        locale?: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: {
                                name: string;
                                foodItemId: string | null;
                                grams: number | null;
                                kcal: number | null;
                                proteinG: number | null;
                                carbG: number | null;
                                fatG: number | null;
                                isEstimate: boolean;
                                isAmountGuessed: boolean;
                                portion: {
                                    label: string;
                                    grams: number;
                                } | null;
                                portions: {
                                    label: string;
                                    grams: number;
                                }[];
                                allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                                /** @enum {string|null} */
                                diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                            }[];
                            /** @enum {string|null} */
                            meal: "breakfast" | "lunch" | "dinner" | "snack" | null;
                            /** Format: date */
                            localDate: string;
                            modelErrorCode: string | null;
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/nutrition-label": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the values printed on a nutrition label */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        mediaIds: string[];
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NutritionLabel"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/transcribe": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Turn an audio clip into text, without storing the clip */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Transcript"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/draft-intake": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft a vitamin, supplement or medication from a sentence or label photos */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        text?: string;
                        mediaIds?: string[];
                        /** Format: date */
                        localDate: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["IntakeDraftResult"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/workout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft a workout from photos, screenshots or text, matched to the exercise library */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        text?: string;
                        mediaIds?: string[];
                        locale?: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["WorkoutDraft"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/menu": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the dishes of a menu, with estimated nutrients */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        mediaIds: string[];
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            dishes: {
                                name: string;
                                foodItemId: string | null;
                                grams: number | null;
                                kcal: number | null;
                                proteinG: number | null;
                                carbG: number | null;
                                fatG: number | null;
                                isEstimate: boolean;
                                isAmountGuessed: boolean;
                                portion: {
                                    label: string;
                                    grams: number;
                                } | null;
                                portions: {
                                    label: string;
                                    grams: number;
                                }[];
                                allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                                /** @enum {string|null} */
                                diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                            }[];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/fridge-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List the foods in photos of a fridge */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        mediaIds: string[];
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: string[];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/fridge-recipes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft candidate recipes for a list of foods, with nutrients from the food table */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        items: string[];
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            recipes: {
                                /** Format: uuid */
                                id: string;
                                name: string;
                                /** @default null */
                                sourceUrl: string | null;
                                servings: number;
                                ingredients: {
                                    /** @default null */
                                    foodItemId: string | null;
                                    /** @default Ingredient */
                                    name: string;
                                    /** @default null */
                                    grams: number | null;
                                    /** @default null */
                                    portion: {
                                        label: string;
                                        grams: number;
                                    } | null;
                                    /** @default null */
                                    kcal: number | null;
                                    /** @default null */
                                    proteinG: number | null;
                                    /** @default null */
                                    carbG: number | null;
                                    /** @default null */
                                    fatG: number | null;
                                    /** @default false */
                                    isEstimate: boolean;
                                    /** @default null */
                                    allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                                    /**
                                     * @default null
                                     * @enum {string|null}
                                     */
                                    diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                                    /** @default null */
                                    text: string | null;
                                }[];
                                /** @default [] */
                                steps: string[];
                                /** @default null */
                                cookedWeightG: number | null;
                                /** @default null */
                                statedNutrients: {
                                    kcal: number;
                                    /** @default null */
                                    proteinG: number | null;
                                    /** @default null */
                                    carbG: number | null;
                                    /** @default null */
                                    fatG: number | null;
                                } | null;
                                /**
                                 * @default [
                                 *       "lunch",
                                 *       "dinner"
                                 *     ]
                                 */
                                meals: ("breakfast" | "lunch" | "dinner" | "snack")[];
                            }[];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/chat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a message and get the coach's reply; a repeated id returns the stored reply */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        text: string;
                        mediaIds?: string[];
                        /** Format: date */
                        localDate: string;
                        locale?: string;
                        context?: {
                            /** @enum {string} */
                            screen: "workout" | "review" | "menu";
                            title: string;
                            details: string;
                            exerciseId?: string;
                        };
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            message: components["schemas"]["ChatMessage"];
                            proposals: components["schemas"]["Proposal"][];
                            memberMessage: components["schemas"]["ChatMessage"];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/scheduled-messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create the morning message, weekly check-in and stall proposal that are due, once each */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: date */
                        localDate: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            messages: components["schemas"]["ChatMessage"][];
                            proposals: components["schemas"]["Proposal"][];
                        };
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Validate a pending proposal again and write its change, once */
        post: {
            parameters: {
                query?: {
                    localDate?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Proposal"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject a pending proposal */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Proposal"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recipes/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft a recipe from a web page */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        url: string;
                        locale?: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RecipeDraft"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Parse a CSV export of Strong, Hevy, MyFitnessPal or Cronometer, without storing anything */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        file: string;
                        /** @enum {string} */
                        dateOrder?: "day_first" | "month_first";
                        /** @enum {string} */
                        decimalSeparator?: "point" | "comma";
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportPreview"];
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download all of the member's data, as JSON or as a zip of CSV files and photos */
        get: {
            parameters: {
                query?: {
                    format?: "json" | "csv";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": string;
                        "application/zip": string;
                    };
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the account and all of its data */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Failure */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Problem: {
            title: string;
            status: number;
            code: string;
            detail: string;
        };
        Session: {
            accessToken: string;
            refreshToken: string;
            user: {
                id: string;
                email: string;
            };
        };
        WriteError: {
            /** @enum {string} */
            code: "unknown_entity" | "read_only_entity" | "invalid_record" | "clock_skew" | "unknown_reference";
            detail: string;
            field?: string;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            birthYear: number;
            /** @enum {string} */
            sex: "female" | "male" | "other";
            heightCm: number;
            /** @enum {string} */
            units: "metric" | "imperial";
            tz: string;
            /** Format: date-time */
            disclaimerAcceptedAt: string;
            /** @enum {string} */
            activityLevel: "sedentary" | "light" | "moderate" | "high";
            /** @enum {string} */
            experience: "beginner" | "intermediate" | "advanced";
            /** @enum {string} */
            equipment: "gym" | "dumbbells" | "bodyweight";
            /** @enum {string} */
            diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan";
            allergies: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[];
            /** @default false */
            isPregnantOrBreastfeeding: boolean;
            /**
             * @default mmol_l
             * @enum {string}
             */
            glucoseUnit: "mmol_l" | "mg_dl";
            /** @default false */
            sharesCycleDataWithCoach: boolean;
            /**
             * Format: time
             * @default null
             */
            morningMessageTime: string | null;
            /** @default true */
            hasDoseReminders: boolean;
            /** @default false */
            showsIntakeNamesInReminders: boolean;
            /** @default null */
            visibleMetricCards: string[] | null;
            /** @default null */
            barWeightKg: number | null;
            /** @default null */
            plateWeightsKg: number[] | null;
        };
        Goal: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** @enum {string} */
            type: "lose_fat" | "build_muscle" | "recomp" | "strength" | "endurance" | "fitness";
            statement: string;
            targetKcal: number;
            proteinG: number;
            carbG: number;
            fatG: number;
            /** @enum {string} */
            status: "draft" | "active" | "archived";
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** @default [] */
            previousTargets: {
                targetKcal: number;
                proteinG: number;
                carbG: number;
                fatG: number;
                /** Format: date */
                endDate: string;
            }[];
            strengthDaysPerWeek: number;
            cardioDaysPerWeek: number;
            /**
             * @default run
             * @enum {string}
             */
            cardioActivity: "run" | "ride" | "walk";
            /** @default null */
            targetWeightKg: number | null;
            /**
             * Format: date
             * @default null
             */
            eventDate: string | null;
        };
        Chapter: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: uuid */
            goalId: string;
            index: number;
            title: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            focus: string;
        };
        FoodItem: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** @enum {string} */
            source: "barcode" | "custom";
            name: string;
            /** @default null */
            brand: string | null;
            /** @default null */
            barcode: string | null;
            kcalPer100g: number;
            proteinPer100g: number;
            carbPer100g: number;
            fatPer100g: number;
            /** @default [] */
            portions: {
                label: string;
                grams: number;
            }[];
            /** @default null */
            allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
        };
        Recipe: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            name: string;
            /** @default null */
            sourceUrl: string | null;
            servings: number;
            ingredients: {
                /** @default null */
                foodItemId: string | null;
                /** @default Ingredient */
                name: string;
                /** @default null */
                grams: number | null;
                /** @default null */
                portion: {
                    label: string;
                    grams: number;
                } | null;
                /** @default null */
                kcal: number | null;
                /** @default null */
                proteinG: number | null;
                /** @default null */
                carbG: number | null;
                /** @default null */
                fatG: number | null;
                /** @default false */
                isEstimate: boolean;
                /** @default null */
                allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                /**
                 * @default null
                 * @enum {string|null}
                 */
                diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                /** @default null */
                text: string | null;
            }[];
            /** @default [] */
            steps: string[];
            /** @default null */
            cookedWeightG: number | null;
            /** @default null */
            statedNutrients: {
                kcal: number;
                /** @default null */
                proteinG: number | null;
                /** @default null */
                carbG: number | null;
                /** @default null */
                fatG: number | null;
            } | null;
            /**
             * @default [
             *       "lunch",
             *       "dinner"
             *     ]
             */
            meals: ("breakfast" | "lunch" | "dinner" | "snack")[];
        };
        SavedMeal: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            name: string;
            items: {
                /** @default null */
                foodItemId: string | null;
                name: string;
                /** @default null */
                grams: number | null;
                /** @default null */
                portion: {
                    label: string;
                    grams: number;
                } | null;
                kcal: number;
                /** @default null */
                proteinG: number | null;
                /** @default null */
                carbG: number | null;
                /** @default null */
                fatG: number | null;
                /** @default false */
                isEstimate: boolean;
            }[];
        };
        MealPlanEntry: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: date */
            date: string;
            /** @enum {string} */
            meal: "breakfast" | "lunch" | "dinner" | "snack";
            /** @default null */
            recipeId: string | null;
            /** @default null */
            foodItemId: string | null;
            servings: number;
            /** @default null */
            serving: {
                /** @default null */
                foodItemId: string | null;
                /** @default Ingredient */
                name: string;
                /** @default null */
                grams: number | null;
                /** @default null */
                portion: {
                    label: string;
                    grams: number;
                } | null;
                /** @default null */
                kcal: number | null;
                /** @default null */
                proteinG: number | null;
                /** @default null */
                carbG: number | null;
                /** @default null */
                fatG: number | null;
                /** @default false */
                isEstimate: boolean;
                /** @default null */
                allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                /**
                 * @default null
                 * @enum {string|null}
                 */
                diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                /** @default null */
                text: string | null;
            } | null;
        };
        GroceryItem: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: date */
            date: string;
            name: string;
            qty: string;
            checked: boolean;
            /** @default false */
            isFromPlan: boolean;
            /** @default null */
            checkedGrams: number | null;
        };
        FoodEntry: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** @default null */
            foodItemId: string | null;
            name: string;
            /** @default null */
            grams: number | null;
            /** @default null */
            portion: {
                label: string;
                grams: number;
            } | null;
            kcal: number;
            /** @default null */
            proteinG: number | null;
            /** @default null */
            carbG: number | null;
            /** @default null */
            fatG: number | null;
            /** @default false */
            isEstimate: boolean;
            /** @enum {string} */
            meal: "breakfast" | "lunch" | "dinner" | "snack";
            /** @enum {string} */
            method: "photo" | "video" | "voice" | "text" | "barcode" | "search" | "chat" | "import";
            /** Format: date-time */
            loggedAt: string;
            /** Format: date */
            localDate: string;
        };
        Intake: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            name: string;
            /** @enum {string} */
            kind: "vitamin" | "supplement" | "medication" | "injection";
            doseText: string;
            /** @default null */
            note: string | null;
            /** @default null */
            schedule: {
                everyNDays: number;
                timesOfDay: string[];
                /** Format: date */
                startDate: string;
            } | null;
            /** @default [] */
            previousSchedules: {
                schedule: {
                    everyNDays: number;
                    timesOfDay: string[];
                    /** Format: date */
                    startDate: string;
                } | null;
                /** Format: date */
                endDate: string;
            }[];
            /**
             * Format: date-time
             * @default null
             */
            rescheduledAt: string | null;
            /** @default true */
            hasReminders: boolean;
            /** @default null */
            stockCount: number | null;
            /**
             * Format: date-time
             * @default null
             */
            stockCountedAt: string | null;
            /** @default true */
            active: boolean;
            /**
             * Format: date-time
             * @default null
             */
            archivedAt: string | null;
        };
        DoseLog: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: uuid */
            intakeId: string;
            /**
             * @default taken
             * @enum {string}
             */
            status: "taken" | "skipped";
            /** Format: date-time */
            takenAt: string;
            /** Format: date */
            localDate: string;
            /**
             * Format: time
             * @default null
             */
            slotTime: string | null;
            /** @default  */
            doseText: string;
            /**
             * @default null
             * @enum {string|null}
             */
            site: "abdomen_L" | "abdomen_R" | "thigh_L" | "thigh_R" | "arm_L" | "arm_R" | null;
            /** @default null */
            feeling: string | null;
            /** @default null */
            note: string | null;
        };
        Metric: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** @enum {string} */
            type: "weight" | "sleep_min" | "hrv" | "rhr" | "mood" | "water_ml" | "bp_sys" | "bp_dia" | "glucose" | "cycle_day";
            value: number;
            /** Format: date-time */
            at: string;
            /** Format: date */
            localDate: string;
            /** @enum {string} */
            source: "manual" | "health" | "oura" | "garmin" | "fitbit" | "chat" | "import";
            /**
             * @default null
             * @enum {string|null}
             */
            hrvMethod: "sdnn" | "rmssd" | null;
        };
        CustomExercise: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            name: string;
            /** @enum {string} */
            primaryMuscle: "chest" | "shoulders" | "biceps" | "triceps" | "forearms" | "abs" | "traps" | "upper_back" | "lower_back" | "glutes" | "quads" | "hamstrings" | "adductors" | "calves";
            /** @default [] */
            secondaryMuscles: ("chest" | "shoulders" | "biceps" | "triceps" | "forearms" | "abs" | "traps" | "upper_back" | "lower_back" | "glutes" | "quads" | "hamstrings" | "adductors" | "calves")[];
            /** @enum {string} */
            equipment: "barbell" | "dumbbell" | "kettlebell" | "cable" | "machine" | "smith" | "band" | "suspension" | "bodyweight" | "other";
            /**
             * @default weight_reps
             * @enum {string}
             */
            measure: "weight_reps" | "reps" | "duration" | "distance";
            /** @default null */
            demoUrl: string | null;
            /**
             * @default true
             * @enum {boolean}
             */
            custom: true;
        };
        WorkoutPlanDay: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /**
             * Format: uuid
             * @default null
             */
            goalId: string | null;
            /** Format: date */
            date: string;
            /** @enum {string} */
            kind: "strength" | "cardio" | "rest";
            title: string;
            /** @default [] */
            items: {
                exerciseId: string;
                sets: number;
                reps: number;
                /** @default null */
                weightKg: number | null;
                /** @default null */
                durationSeconds: number | null;
            }[];
            /** @default null */
            cardio: {
                /** @enum {string} */
                activity: "run" | "ride" | "walk";
                durationSeconds: number;
                /**
                 * @default easy
                 * @enum {string}
                 */
                style: "easy" | "long" | "run_walk" | "intervals" | "event";
                /** @default null */
                interval: {
                    workSeconds: number;
                    recoverySeconds: number;
                } | null;
            } | null;
            /**
             * Format: uuid
             * @default null
             */
            lighterOf: string | null;
            /** @default false */
            isDeload: boolean;
            /** @default false */
            isSkipped: boolean;
        };
        WorkoutSession: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /**
             * Format: uuid
             * @default null
             */
            planDayId: string | null;
            /**
             * @default strength
             * @enum {string}
             */
            kind: "strength" | "cardio";
            /** @default Workout */
            title: string;
            /** Format: date-time */
            startedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            endedAt: string | null;
            /** Format: date */
            localDate: string;
            /** @enum {string} */
            status: "in_progress" | "done" | "abandoned";
            /**
             * @default manual
             * @enum {string}
             */
            source: "manual" | "health" | "oura" | "garmin" | "fitbit" | "chat" | "import";
            /** @default [] */
            items: {
                exerciseId: string;
                sets: number;
                reps: number;
                /** @default null */
                weightKg: number | null;
                /** @default null */
                durationSeconds: number | null;
                /** @default null */
                plannedReps: number | null;
                /** @default null */
                reason: string | null;
            }[];
            /** @default false */
            isLighter: boolean;
            /** @default false */
            isDeload: boolean;
            /**
             * @default null
             * @enum {string|null}
             */
            cardioActivity: "run" | "ride" | "walk" | null;
            /** @default null */
            cardioTarget: {
                /** @enum {string} */
                activity: "run" | "ride" | "walk";
                durationSeconds: number;
                /**
                 * @default easy
                 * @enum {string}
                 */
                style: "easy" | "long" | "run_walk" | "intervals" | "event";
                /** @default null */
                interval: {
                    workSeconds: number;
                    recoverySeconds: number;
                } | null;
            } | null;
            /** @default null */
            durationSeconds: number | null;
            /** @default null */
            distanceMeters: number | null;
            /** @default null */
            gpsTrack: {
                /** @enum {string} */
                type: "LineString";
                coordinates: number[][];
            } | null;
            /** @default [] */
            splits: {
                distanceMeters: number;
                durationSeconds: number;
            }[];
            /** @default null */
            note: string | null;
        };
        SetLog: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: uuid */
            sessionId: string;
            exerciseId: string;
            setIndex: number;
            reps: number;
            weightKg: number;
            /** @default null */
            rpe: number | null;
            done: boolean;
            /** @default false */
            isWarmUp: boolean;
            /** @default null */
            durationSeconds: number | null;
            /** @default null */
            distanceMeters: number | null;
            /** Format: date-time */
            loggedAt: string;
            /** Format: date */
            localDate: string;
        };
        ChatMessage: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** @enum {string} */
            role: "user" | "coach";
            /**
             * @default chat
             * @enum {string}
             */
            kind: "chat" | "safety" | "morning" | "check_in";
            text: string;
            /** @default null */
            imageUrl: string | null;
            /** @default [] */
            mediaIds: string[];
            /** @default [] */
            cards: {
                title: string;
                path: string;
                chart: {
                    /** @enum {string} */
                    type: "bars";
                    /** @enum {string} */
                    color: "nutrition" | "training" | "body" | "intake";
                    unitSymbol: string;
                    decimalCount: number;
                    bars: {
                        label: string;
                        title: string;
                        value: number | null;
                        target: number | null;
                        isMuted: boolean;
                    }[];
                } | {
                    /** @enum {string} */
                    type: "lines";
                    /** @enum {string} */
                    color: "nutrition" | "training" | "body" | "intake";
                    unitSymbol: string;
                    decimalCount: number;
                    /** Format: date */
                    from: string;
                    /** Format: date */
                    to: string;
                    lines: {
                        label: string;
                        /** @enum {string} */
                        variant: "line" | "dots";
                        points: {
                            /** Format: date */
                            date: string;
                            value: number;
                        }[];
                    }[];
                } | null;
                rows: {
                    label: string;
                    value: string;
                }[];
            }[];
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            localDate: string;
        };
        Proposal: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @default null
             */
            deletedAt: string | null;
            /** Format: uuid */
            messageId: string;
            /** @enum {string} */
            action: "set_targets" | "edit_workout" | "log_food" | "log_metric" | "log_workout" | "add_intake";
            payload: {
                [key: string]: unknown;
            };
            preview: {
                title: string;
                /** Format: date */
                date: string | null;
                rows: {
                    label: string;
                    detail: string | null;
                    before: string | null;
                    after: string;
                }[];
                notes: string[];
                warnings?: string[];
                path: string;
            };
            /** @enum {string} */
            status: "pending" | "approved" | "rejected" | "expired";
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            localDate: string;
        };
        DailyScore: {
            /** Format: uuid */
            userId: string;
            /** Format: date */
            date: string;
            qScore: number | null;
            nutrition: number | null;
            training: number | null;
            body: number | null;
            readiness: number | null;
            trueWeightKg: number | null;
        };
        Food: {
            id: string;
            /** @enum {string} */
            source: "db" | "barcode" | "custom" | "recipe";
            name: string;
            brand: string | null;
            barcode: string | null;
            kcalPer100g: number;
            proteinPer100g: number;
            carbPer100g: number;
            fatPer100g: number;
            portions: {
                label: string;
                grams: number;
            }[];
            allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
            /** @enum {string|null} */
            diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
        };
        CommonFood: {
            id: string;
            /** @enum {string} */
            source: "db" | "barcode" | "custom" | "recipe";
            name: string;
            brand: string | null;
            barcode: string | null;
            kcalPer100g: number;
            proteinPer100g: number;
            carbPer100g: number;
            fatPer100g: number;
            portions: {
                label: string;
                grams: number;
            }[];
            allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
            /** @enum {string|null} */
            diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
            aliases: string[];
            rank: number;
            /** @enum {string} */
            aisle: "produce" | "meat" | "seafood" | "dairy" | "bakery" | "grains" | "canned" | "condiments" | "spices" | "baking" | "snacks" | "frozen" | "drinks" | "prepared";
        };
        Media: {
            id: string;
            url: string;
        };
        NutritionLabel: {
            name: string | null;
            brand: string | null;
            servingLabel: string | null;
            servingGrams: number | null;
            /** @enum {string} */
            basis: "serving" | "100g";
            energy: number | null;
            /** @enum {string} */
            energyUnit: "kcal" | "kJ";
            proteinG: number | null;
            carbG: number | null;
            fatG: number | null;
        };
        Transcript: {
            text: string;
        };
        IntakeDraftResult: {
            draft: components["schemas"]["IntakeDraft"];
            isProteinProduct: boolean;
        };
        IntakeDraft: {
            name: string | null;
            /** @enum {string|null} */
            kind: "vitamin" | "supplement" | "medication" | "injection" | null;
            doseText: string | null;
            isAsNeeded: boolean;
            everyNDays: number | null;
            dosesPerDay: number | null;
            timesOfDay: string[];
            /** Format: date */
            startDate: string | null;
            stockCount: number | null;
        };
        WorkoutDraft: {
            title: string;
            exercises: {
                name: string;
                exerciseId: string | null;
                sets: {
                    reps: number;
                    weightKg: number;
                    rpe: number | null;
                    isWarmUp: boolean;
                    durationSeconds: number | null;
                    distanceMeters: number | null;
                }[];
            }[];
            cardio: {
                /** @enum {string|null} */
                activity: "run" | "ride" | "walk" | null;
                durationSeconds: number | null;
                distanceMeters: number | null;
            } | null;
        };
        RecipeDraft: {
            name: string;
            sourceUrl: string;
            servings: number | null;
            ingredients: {
                name: string;
                foodItemId: string | null;
                grams: number | null;
                kcal: number | null;
                proteinG: number | null;
                carbG: number | null;
                fatG: number | null;
                isEstimate: boolean;
                isAmountGuessed: boolean;
                portion: {
                    label: string;
                    grams: number;
                } | null;
                portions: {
                    label: string;
                    grams: number;
                }[];
                allergens: ("milk" | "egg" | "fish" | "shellfish" | "tree_nuts" | "peanuts" | "gluten" | "soy" | "sesame")[] | null;
                /** @enum {string|null} */
                diet: "omnivore" | "pescatarian" | "vegetarian" | "vegan" | null;
                text: string | null;
            }[];
            steps: string[];
            statedNutrients: {
                kcal: number;
                /** @default null */
                proteinG: number | null;
                /** @default null */
                carbG: number | null;
                /** @default null */
                fatG: number | null;
            } | null;
            meals: ("breakfast" | "lunch" | "dinner" | "snack")[];
        };
        ImportPreview: {
            /** @enum {string} */
            source: "strong" | "hevy" | "myfitnesspal" | "cronometer";
            exercises: {
                name: string;
                exerciseId: string | null;
            }[];
            workouts: {
                /** Format: date */
                localDate: string;
                /** Format: time */
                timeOfDay: string;
                title: string;
                durationSeconds: number | null;
                note: string | null;
                sets: {
                    exerciseIndex: number;
                    weightKg?: number;
                    unitlessWeight?: number;
                    line?: number;
                    reps?: number;
                    rpe?: number;
                    isWarmUp?: boolean;
                    durationSeconds?: number;
                    distanceMeters?: number;
                    unitlessDistance?: number;
                }[];
            }[];
            foodEntries: {
                /** Format: date */
                localDate: string;
                /** Format: time */
                timeOfDay?: string;
                /** @enum {string} */
                meal: "breakfast" | "lunch" | "dinner" | "snack";
                name: string;
                amount?: string;
                kcal: number;
                proteinG?: number;
                carbG?: number;
                fatG?: number;
            }[];
            weights: {
                /** Format: date */
                localDate: string;
                weightKg?: number;
                unitlessWeight?: number;
                line?: number;
            }[];
            skippedRows: {
                line: number;
                /** @enum {string} */
                reason: "column_count_mismatch" | "missing_value" | "invalid_date" | "future_date" | "missing_time" | "invalid_time" | "invalid_number" | "out_of_range" | "unknown_unit" | "unknown_set_type" | "empty_set" | "too_many_sets" | "total_row";
                column: string | null;
                value: string | null;
            }[];
            skippedRowCount: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
