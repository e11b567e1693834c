"""Password hashing. bcrypt is called directly, because passlib 1.7.4 fails with bcrypt 5."""

import base64
import hashlib

import bcrypt


def _digest_password(password: str) -> bytes:
    # bcrypt refuses more than 72 bytes; its documentation recommends this pre-hash.
    return base64.b64encode(hashlib.sha256(password.encode()).digest())


def hash_password(password: str) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt()).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())
