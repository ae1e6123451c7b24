"""Imports every module that declares a table, so that `metadata` is complete."""

import glowbug.accounts.models
import glowbug.billing.models
import glowbug.career.models
import glowbug.certificates.models
import glowbug.content.models
import glowbug.core.rate_limits
import glowbug.email_codes.models
import glowbug.exams.models
import glowbug.games.models
import glowbug.helper.models
import glowbug.identities.models
import glowbug.language_model.models
import glowbug.practice.models
import glowbug.problem_reports.models
import glowbug.progress.models
import glowbug.sandboxes.models
import glowbug.speech.models
import glowbug.sync.models
import practice_shop.models
from glowbug.core.database import Base

metadata = Base.metadata
